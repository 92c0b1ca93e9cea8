import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestApp } from "../../../test/support/testApp.ts";
import { DAY_MS, MINUTE_MS } from "../../clock.ts";
import { accessTokens, pairings, refreshTokens } from "../../db/schema/pairings.ts";
import type { PairingKind } from "../../domain/pairing.ts";
import { revokePairing } from "./lifecycle.ts";

async function setUpPairing(kind?: PairingKind) {
  const testApp = createTestApp();
  const device = await pairTestDevice(testApp, { kind });
  async function getPairingRow() {
    const [row] = await testApp.database.select().from(pairings).where(eq(pairings.storeId, device.storeId));
    return row!;
  }
  return { ...testApp, device, getPairingRow, pairingId: (await getPairingRow()).id };
}

describe("access tokens", () => {
  test.for([
    ["POST", "/pairing/unpair"],
    ["GET", "/sessions"],
    ["PUT", "/sessions/1"],
    ["POST", "/sessions/1/photos"],
    ["GET", "/sessions/1/photos/2"],
  ] as const)("%s %s requires one", async ([method, path]) => {
    await expectProblem(await createTestApp().sendRequest(method, path), 401, "unauthorized");
  });

  test("cannot be replaced by a refresh token", async () => {
    const { device } = await setUpPairing();
    const headers = { Authorization: `Bearer ${device.refreshToken}` };

    await expectProblem(await device.sendRequest("GET", "/sessions", { headers }), 401, "unauthorized");
  });

  test("expire after 15 minutes and are renewed by a refresh", async () => {
    const { clock, device } = await setUpPairing();
    clock.advanceTime(15 * MINUTE_MS);
    await expectProblem(await device.sendRequest("GET", "/sessions"), 401, "unauthorized");

    await device.refreshAccessToken();

    expect((await device.sendRequest("GET", "/sessions")).status).toBe(200);
  });

  test("are stored hashed, as are refresh tokens", async () => {
    const { database, device, pairingId } = await setUpPairing();

    const rows = [
      ...(await database.select().from(accessTokens).where(eq(accessTokens.pairingId, pairingId))),
      ...(await database.select().from(refreshTokens).where(eq(refreshTokens.pairingId, pairingId))),
    ];

    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${device.accessToken}|${device.refreshToken}`));
  });
});

describe("refresh", () => {
  test("keeps the refresh token and the earlier access token valid", async () => {
    const { device } = await setUpPairing();

    const response = await device.refreshAccessToken();

    expect(await response.json()).toMatchObject({ refreshToken: device.refreshToken });
    const headers = { Authorization: `Bearer ${device.accessToken}` };
    expect((await device.sendRequest("GET", "/sessions", { headers })).status).toBe(200);
  });

  test("answers revoked for an unknown token", async () => {
    const response = await createTestApp().sendRequest("POST", "/auth/refresh", { json: { refreshToken: "unknown" } });

    await expectProblem(response, 403, "revoked");
  });
});

describe("the end of a pairing", () => {
  test("revocation refuses requests and refreshes", async () => {
    const { database, clock, device, pairingId } = await setUpPairing();

    expect(await revokePairing(database, pairingId, clock.getCurrentTime())).toBe(true);

    await expectProblem(await device.sendRequest("GET", "/sessions"), 403, "revoked");
    await expectProblem(await device.refreshAccessToken(), 403, "revoked");
  });

  test("a revocation after Unpair keeps the original end reason", async () => {
    const { database, clock, device, pairingId, getPairingRow } = await setUpPairing();
    expect((await device.sendRequest("POST", "/pairing/unpair")).status).toBe(204);

    expect(await revokePairing(database, pairingId, clock.getCurrentTime())).toBe(false);

    expect((await getPairingRow()).endReason).toBe("unpaired");
  });

  test("a customer_device ends after 24 hours despite use", async () => {
    const { clock, device } = await setUpPairing();
    clock.advanceTime(DAY_MS - 1);
    expect((await device.refreshAccessToken()).status).toBe(200);

    clock.advanceTime(1);

    await expectProblem(await device.sendRequest("GET", "/sessions"), 403, "revoked");
  });

  test("a store_unit ends only after 90 days without use", async () => {
    const { clock, device } = await setUpPairing("store_unit");
    const statuses = [];

    for (const idleDayCount of [89, 89, 90]) {
      clock.advanceTime(idleDayCount * DAY_MS);
      statuses.push((await device.refreshAccessToken()).status);
    }

    expect(statuses).toEqual([200, 200, 403]);
  });
});

test.for([
  [59_000, 0],
  [60_000, 60_000],
] as const)("a request after %i ms advances lastContactAt by %i ms", async ([elapsedMs, expectedMs]) => {
  const { clock, device, getPairingRow } = await setUpPairing();
  clock.advanceTime(elapsedMs);

  await device.listSessions();

  const { lastContactAt, pairedAt } = await getPairingRow();
  expect(lastContactAt.getTime() - pairedAt.getTime()).toBe(expectedMs);
});

test("concurrent requests are each authorized by their own token", async () => {
  const { device: revokedDevice, pairingId, ...testApp } = await setUpPairing();
  const activeDevice = await pairTestDevice(testApp);
  await revokePairing(testApp.database, pairingId, testApp.clock.getCurrentTime());

  const responses = await Promise.all([
    testApp.sendRequest("GET", "/sessions", { headers: { Authorization: "Bearer unknown" } }),
    revokedDevice.sendRequest("GET", "/sessions"),
    activeDevice.sendRequest("GET", "/sessions"),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([401, 403, 200]);
});

test("limits each pairing to 600 requests a minute", async () => {
  const testApp = createTestApp();
  const device = await pairTestDevice(testApp);
  const otherDevice = await pairTestDevice(testApp, { storeId: device.storeId });
  for (let requestCount = 0; requestCount < 600; requestCount++) {
    expect((await device.sendRequest("GET", "/sessions?limit=0")).status).toBe(400);
  }

  await expectProblem(await device.sendRequest("GET", "/sessions"), 429, "rate_limited", "600 requests");
  expect((await otherDevice.sendRequest("GET", "/sessions")).status).toBe(200);
});
