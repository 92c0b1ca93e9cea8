import { randomBytes, randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { issueTestCode, pairTestDevice, redeemCode } from "../support/devices.ts";
import { buildCompletedDocument, buildPhoto, createImage } from "../support/documents.ts";
import { createTestPortal, readJson, signIn } from "../support/staff.ts";
import { createTestApp, type RequestOptions, type TestApp } from "../support/testApp.ts";

/** Creates two instances that share only their settings. Consecutive requests alternate between them. */
function createCluster(): TestApp {
  const firstInstance = createTestApp();
  const secondInstance = createTestApp(firstInstance.environment);
  const clientAddress = `10.${randomBytes(3).join(".")}`;
  let requestCount = 0;
  function sendRequest(method: string, url: string, options?: RequestOptions) {
    const instance = requestCount++ % 2 === 0 ? firstInstance : secondInstance;
    return instance.sendRequest(method, url, { clientAddress, ...options });
  }
  return { ...firstInstance, sendRequest };
}

async function getStatusOfEachInstance(sendRequest: () => Promise<Response>) {
  return [(await sendRequest()).status, (await sendRequest()).status];
}

test("one of the devices that redeem a code concurrently on two instances is paired", async () => {
  const cluster = createCluster();
  const code = await issueTestCode(cluster);

  const responses = await Promise.all(Array.from({ length: 8 }, () => redeemCode(cluster, code)));

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, ...Array(7).fill(410)]);
});

test.for([
  ["pairing codes", (cluster: TestApp) => redeemCode(cluster, "000000")],
  ["sign-ins", (cluster: TestApp) => signIn(cluster, { email: "unknown@example.com", password: randomUUID() })],
] as const)("two instances share the limit of 20 failed %s", async ([, sendAttempt]) => {
  const cluster = createCluster();

  for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
    expect((await sendAttempt(cluster)).status).not.toBe(429);
  }

  expect(await getStatusOfEachInstance(() => sendAttempt(cluster))).toEqual([429, 429]);
});

test("sessions sent to both instances concurrently get one record number each, without gaps", async () => {
  const device = await pairTestDevice(createCluster());
  const documents = Array.from({ length: 8 }, () => buildCompletedDocument(device));

  const recordNumbers = await Promise.all(
    documents.map(async (document) => {
      const responses = await Promise.all([device.putSession(document), device.putSession(document)]);
      const [firstReceipt, secondReceipt] = await Promise.all(responses.map(readJson));
      expect(secondReceipt).toEqual(firstReceipt);
      return firstReceipt.recordNumber;
    }),
  );

  expect(recordNumbers.toSorted()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test("both instances serve a photo that one received", async () => {
  const device = await pairTestDevice(createCluster());
  const photo = buildPhoto("front");
  const document = buildCompletedDocument(device, { photos: [photo] });
  await device.putSession(document);

  const response = await device.uploadPhoto(document.id, photo.id, await createImage().jpeg().toBuffer());

  const { remotePath } = await readJson(response);
  expect(await getStatusOfEachInstance(() => device.sendRequest("GET", remotePath))).toEqual([200, 200]);
});

test("a revocation applies to the next request on both instances", async () => {
  const portal = await createTestPortal(createCluster());
  const manager = await portal.signInAs("manager");
  const device = await pairTestDevice(portal, { storeId: portal.storeId });
  const listSessions = () => device.sendRequest("GET", "/sessions");
  expect(await getStatusOfEachInstance(listSessions)).toEqual([200, 200]);
  const { items } = await manager.getJson(`/pairings?storeId=${portal.storeId}`);

  await manager.sendRequest("POST", `/pairings/${items[0].id}/revoke`);

  expect(await getStatusOfEachInstance(listSessions)).toEqual([403, 403]);
  expect(await getStatusOfEachInstance(device.refreshAccessToken)).toEqual([403, 403]);
});

test("a sign-in is valid on both instances until the sign-out on one", async () => {
  const manager = await (await createTestPortal(createCluster())).signInAs("manager");
  const listTechnicianNames = () => manager.sendRequest("GET", "/technician-names");
  expect(await getStatusOfEachInstance(listTechnicianNames)).toEqual([200, 200]);

  await manager.sendRequest("POST", "/auth/sign-out");

  expect(await getStatusOfEachInstance(listTechnicianNames)).toEqual([401, 401]);
});
