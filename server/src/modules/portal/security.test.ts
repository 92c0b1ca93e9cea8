import { expect, test } from "vitest";
import { createTestPortal } from "../../../test/support/staff.ts";
import { createTestApp } from "../../../test/support/testApp.ts";

test.for<[Record<string, string>, number]>([
  [{ Origin: "https://other.example" }, 403],
  [{ Origin: "null" }, 403],
  [{ "Sec-Fetch-Site": "cross-site" }, 403],
  [{ "Sec-Fetch-Site": "same-site" }, 403],
  [{ Origin: "http://localhost" }, 201],
  [{ "Sec-Fetch-Site": "same-origin" }, 201],
])("answers a signed-in write with headers %j with %i", async ([headers, expectedStatus]) => {
  const { signInAs, storeId } = await createTestPortal();
  const manager = await signInAs("manager");

  const response = await manager.sendRequest("POST", "/pairing-codes", { json: { storeId }, headers });

  expect(response.status).toBe(expectedStatus);
});

test("forbids caching and content sniffing of API responses", async () => {
  const manager = await (await createTestPortal()).signInAs("manager");

  const { headers } = await manager.sendRequest("GET", "/me");

  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
  });
});

test("does not extend CORS_ORIGINS to the portal", async () => {
  const { sendRequest } = createTestApp({ CORS_ORIGINS: "https://preview.example" });

  const { headers } = await sendRequest("GET", "/portal/api/install-links", {
    headers: { Origin: "https://preview.example" },
  });

  expect(headers.has("Access-Control-Allow-Origin")).toBe(false);
});
