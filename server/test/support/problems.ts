import { expect } from "vitest";
import type { ErrorCode } from "../../src/http/errors.ts";

/** Asserts an application/problem+json response whose `detail` contains `expectedDetail`. */
export async function expectProblem(response: Response, status: number, code: ErrorCode, expectedDetail = "") {
  expect(await response.json()).toMatchObject({ status, code, detail: expect.stringContaining(expectedDetail) });
  expect(response.status).toBe(status);
  expect(response.headers.get("Content-Type")).toBe("application/problem+json");
}
