import { AppError, getErrorCode } from "./appError";

test("returns the code of an AppError", () => {
  expect(getErrorCode(new AppError("timeout", "No response"))).toBe("timeout");
});

test.each([
  "Error code 13: database or disk is full",
  "write failed: ENOSPC (No space left on device)",
  "The file couldn’t be saved because there isn’t enough space.",
  "You can’t save the file because the volume “User” is out of space.",
])("recognizes the cause %j as a full disk", (message) => {
  expect(getErrorCode(new Error("Failed query", { cause: new Error(message) }))).toBe("storage_full");
});

test("does not classify a note in a query's parameters as a full disk", () => {
  const error = new Error("Failed query, params: Phone is out of space", { cause: new Error("disk I/O error") });
  expect(getErrorCode(error)).toBe("unknown");
});

test.each([undefined, null, "text"])("returns unknown for the thrown value %j", (value) => {
  expect(getErrorCode(value)).toBe("unknown");
});
