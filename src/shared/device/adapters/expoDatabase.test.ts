import { openExpoDatabase } from "./expoDatabase";

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }) }));

beforeEach(() => jest.resetAllMocks());

test("finalizes a statement after reading its rows", async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[1]] });
  mockStatement.finalizeAsync.mockResolvedValue(undefined);
  const connection = await openExpoDatabase();
  expect(await connection.executeStatement("select ?", [1])).toEqual([[1]]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("rejects with the execution error when finalizing fails too", async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error("database or disk is full"));
  mockStatement.finalizeAsync.mockRejectedValue(new Error("Error finalizing statement"));
  const connection = await openExpoDatabase();
  await expect(connection.executeStatement("commit", [])).rejects.toThrow("database or disk is full");
});
