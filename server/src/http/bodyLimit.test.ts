import { Hono } from "hono";
import { expect, test } from "vitest";
import { limitBodySize } from "./bodyLimit.ts";

const app = new Hono()
  .onError((error, context) => context.text(error.message, 413))
  .post("/", limitBodySize(4, "limited to 4 bytes"), async (context) => context.text(await context.req.text()));

test.each<[string, string, Record<string, string>, number]>([
  ["a declared length at the limit", "1234", { "Content-Length": "4" }, 200],
  ["a declared length past the limit", "12345", { "Content-Length": "5" }, 413],
  ["an undeclared length at the limit", "1234", {}, 200],
  ["an undeclared length past the limit", "12345", {}, 413],
  ["a chunked body that declares too little", "12345", { "Content-Length": "1", "Transfer-Encoding": "chunked" }, 413],
])("answers %s by its real size", async (_, body, headers, expectedStatus) => {
  const response = await app.request("/", { method: "POST", body, headers });

  expect(response.status).toBe(expectedStatus);
});
