import { expect, test } from "vitest";
import { createTestApp } from "../../../test/support/testApp.ts";
import { createTestDatabaseUrl } from "../../../test/support/testDatabase.ts";

test("answers 200 when MySQL answers", async () => {
  const response = await createTestApp().sendRequest("GET", "/health");

  expect(response.status).toBe(200);
  expect(await response.json()).toEqual({ status: "ok" });
});

test("answers 503 when the database cannot be opened", async () => {
  const response = await createTestApp({ DATABASE_URL: createTestDatabaseUrl() }).sendRequest("GET", "/health");

  expect(response.status).toBe(503);
  expect(await response.json()).toMatchObject({ code: "database_unavailable" });
});
