import { test } from "./fixtures";

test("seed the development sample data", async ({ request }) => {
  await request.post("/test/sample-data", { failOnStatusCode: true, timeout: 0 });
});
