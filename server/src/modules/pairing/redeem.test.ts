import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { issueTestCode, pairTestDevice, redeemCode } from "../../../test/support/devices.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestStore } from "../../../test/support/stores.ts";
import { createTestApp, type TestApp } from "../../../test/support/testApp.ts";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import { auditEntries } from "../../db/schema/audit.ts";

function countResponses(responses: Response[], status: number) {
  return responses.filter((response) => response.status === status).length;
}

function redeemConcurrently(
  testApp: TestApp,
  code: string,
  requestCount: number,
  options?: Parameters<typeof redeemCode>[2],
) {
  return Promise.all(Array.from({ length: requestCount }, () => redeemCode(testApp, code, options)));
}

test("returns the store, its ISO 4217 exponent and tokens", async () => {
  const testApp = createTestApp();
  const { storeId } = await createTestStore(testApp, { name: "متجر 📱", currency: "IQD", timeZone: "Asia/Baghdad" });

  const response = await redeemCode(testApp, await issueTestCode(testApp, { storeId, kind: "store_unit" }));

  expect(await response.json()).toEqual({
    storeId,
    storeName: "متجر 📱",
    currency: "IQD",
    currencyExponent: 3,
    timeZone: "Asia/Baghdad",
    pairingKind: "store_unit",
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    expiresAt: addMilliseconds(testApp.clock.getCurrentTime(), 15 * MINUTE_MS).toISOString(),
  });
});

test.for([" ", "-", "\u2013", "\u00a0", "\u200b"])("ignores case and the separator %j", async (separator) => {
  const testApp = createTestApp();
  const code = await issueTestCode(testApp);

  const response = await redeemCode(testApp, `${code.slice(0, 3)}${separator}${code.slice(3)}`.toLowerCase());

  expect(response.status).toBe(200);
});

test.for(["222222", "", "K7M4Q", "K7M4QÁ"])("refuses the unknown code %j", async (code) => {
  await expectProblem(await redeemCode(createTestApp(), code), 400, "code_invalid");
});

test("refuses a code after 10 minutes", async () => {
  const testApp = createTestApp();
  const code = await issueTestCode(testApp);
  testApp.clock.advanceTime(10 * MINUTE_MS);

  await expectProblem(await redeemCode(testApp, code), 410, "code_expired");
});

test.for([
  ["technicianName", "  "],
  ["technicianName", "x".repeat(61)],
  ["deviceId", "device-1"],
] as const)("names an invalid %s and leaves the code unused", async ([field, value]) => {
  const testApp = createTestApp();
  const code = await issueTestCode(testApp);
  const json = { code, technicianName: "Ana", deviceId: randomUUID(), [field]: value };

  await expectProblem(await redeemCode(testApp, code, { json }), 400, "validation_failed", field);
  expect((await redeemCode(testApp, code)).status).toBe(200);
});

test("accepts a deviceId without UUID version bits", async () => {
  const testApp = createTestApp();
  const deviceId = "0123ABCD-0000-f000-0000-0123456789ab";

  expect((await redeemCode(testApp, await issueTestCode(testApp), { deviceId })).status).toBe(200);
});

test("lets exactly one of 32 concurrent devices redeem a code", async () => {
  const testApp = createTestApp();
  const code = await issueTestCode(testApp);

  const responses = await Promise.all(
    Array.from({ length: 32 }, (_, index) => redeemCode(testApp, code, { clientAddress: `192.0.2.${index}` })),
  );

  expect([countResponses(responses, 200), countResponses(responses, 410)]).toEqual([1, 31]);
});

test("audits a pairing and its Unpair once each, despite repeats", async () => {
  const testApp = createTestApp();
  const { code, storeId, deviceId, sendRequest } = await pairTestDevice(testApp);

  await redeemCode(testApp, code, { deviceId });
  await Promise.all([sendRequest("POST", "/pairing/unpair"), sendRequest("POST", "/pairing/unpair")]);

  const entries = await testApp.database.select().from(auditEntries).where(eq(auditEntries.storeId, storeId));
  expect(entries.map((entry) => entry.action).sort()).toEqual(["pairing.created", "pairing.unpaired"]);
});

describe("the device that redeemed a code", () => {
  test("may repeat the call, and its earlier tokens stay valid", async () => {
    const testApp = createTestApp();
    const device = await pairTestDevice(testApp);

    expect((await redeemCode(testApp, device.code, { deviceId: device.deviceId })).status).toBe(200);
    expect((await device.sendRequest("GET", "/sessions")).status).toBe(200);
    expect((await device.refreshAccessToken()).status).toBe(200);
  });

  test("cannot repeat the call after its pairing has ended", async () => {
    const testApp = createTestApp();
    const { code, deviceId, sendRequest } = await pairTestDevice(testApp);
    await sendRequest("POST", "/pairing/unpair");

    await expectProblem(await redeemCode(testApp, code, { deviceId }), 410, "code_expired");
  });
});

describe("pairing again", () => {
  test("ends the earlier pairing with the same store", async () => {
    const testApp = createTestApp();
    const { storeId, deviceId, sendRequest } = await pairTestDevice(testApp);

    await pairTestDevice(testApp, { storeId, deviceId });

    await expectProblem(await sendRequest("GET", "/sessions"), 403, "revoked");
  });

  test("keeps the pairing with another store", async () => {
    const testApp = createTestApp();
    const { deviceId, sendRequest } = await pairTestDevice(testApp);

    await pairTestDevice(testApp, { deviceId });

    expect((await sendRequest("GET", "/sessions")).status).toBe(200);
  });

  test("leaves one active pairing when several instances redeem at once", async () => {
    const { storeId } = await createTestStore(createTestApp());
    const deviceId = randomUUID();

    const devices = await Promise.all(
      Array.from({ length: 4 }, () => pairTestDevice(createTestApp(), { storeId, deviceId })),
    );

    const responses = await Promise.all(devices.map((device) => device.sendRequest("GET", "/sessions")));
    expect(countResponses(responses, 200)).toBe(1);
  });
});

describe("the attempt limit", () => {
  test("evaluates only 20 of 30 concurrent wrong codes", async () => {
    const responses = await redeemConcurrently(createTestApp(), "222222", 30);

    expect([countResponses(responses, 400), countResponses(responses, 429)]).toEqual([20, 10]);
  });

  test("refuses even a valid code, on every instance", async () => {
    const options = { clientAddress: "198.51.100.1" };
    await redeemConcurrently(createTestApp(), "222222", 20, options);
    const otherInstance = createTestApp();

    const response = await redeemCode(otherInstance, await issueTestCode(otherInstance), options);

    await expectProblem(response, 429, "rate_limited", "20 failed attempts in 10 minutes");
    expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
  });

  test("does not count successful attempts", async () => {
    const testApp = createTestApp();

    const responses = await redeemConcurrently(testApp, await issueTestCode(testApp), 30, { deviceId: randomUUID() });

    expect(countResponses(responses, 200)).toBe(30);
  });

  test.for([
    ["ignores X-Forwarded-For without a trusted proxy", "0", "198.51.100.2", "198.51.100.3", 429],
    ["separates the clients of a trusted proxy", "1", "198.51.100.4", "198.51.100.5", 400],
    ["ignores entries before the trusted proxy's", "1", "198.51.100.6", "198.51.100.7, 198.51.100.6", 429],
  ] as const)("%s", async ([, proxyCount, firstHeader, secondHeader, expectedStatus]) => {
    const testApp = createTestApp({ TRUSTED_PROXY_COUNT: proxyCount });
    await redeemConcurrently(testApp, "222222", 20, { headers: { "X-Forwarded-For": firstHeader } });

    const response = await redeemCode(testApp, "222222", { headers: { "X-Forwarded-For": secondHeader } });

    expect(response.status).toBe(expectedStatus);
  });
});
