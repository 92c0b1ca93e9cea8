import { DrizzleQueryError, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { createTestApp } from "../test/support/testApp.ts";
import { serializeError } from "./logger.ts";

test("keeps the message of an error with an empty stack", () => {
  const error = Object.assign(new Error("Pool is closed."), { stack: "" });

  expect(serializeError(error)).toMatchObject({ message: "Pool is closed." });
});

test("keeps the driver's message of a failed query, without the parameters", () => {
  const fields = serializeError(new DrizzleQueryError("select ?", ["secret"], new Error("Pool is closed.")));

  expect(fields).toMatchObject({ query: "select ?", cause: { message: "Pool is closed." } });
  expect(JSON.stringify(fields)).not.toContain("secret");
});

test("omits a MySQL message that quotes a parameter", async () => {
  const { database } = createTestApp();
  const error = await database.execute(sql`SELECT 1 LIMIT ${"secret"}`).catch((queryError) => queryError);

  const fields = serializeError(error);

  expect(error.cause.message).toContain("secret");
  expect(fields).toMatchObject({ code: "ER_PARSE_ERROR" });
  expect(JSON.stringify(fields)).not.toContain("secret");
});
