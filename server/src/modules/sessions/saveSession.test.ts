import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { buildCompletedDocument, buildDocument, buildPhoto, buildStep } from "../../../test/support/documents.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestApp } from "../../../test/support/testApp.ts";
import { pairings } from "../../db/schema/pairings.ts";
import { recordCounters, sessions } from "../../db/schema/sessions.ts";
import { createSessionSaver } from "./saveSession.ts";

test("stores a completed document and returns its receipt", async () => {
  const device = await pairTestDevice(createTestApp());
  const photos = [buildPhoto("front"), buildPhoto("rear")];
  const document = buildCompletedDocument(device, {
    revision: 14,
    photos,
    secondarySerial: "004400001234572",
    customerRef: "000417",
    conditionChecks: { housing: "fail" },
  });

  const response = await device.putSession(document);

  const receipt = { id: document.id, revision: 14, recordNumber: 1, missingPhotoIds: photos.map(({ id }) => id) };
  expect(await response.json()).toEqual(receipt);
  expect((await device.listSessions()).items).toEqual([{ ...document, ...receipt }]);
});

test("derives the step progress and the failed steps for lists", async () => {
  const testApp = createTestApp();
  const device = await pairTestDevice(testApp);
  const steps = [
    buildStep({ stepKey: "audio", result: "fail" }),
    buildStep({ stepKey: "touch", result: "fail" }),
    buildStep({ stepKey: "display" }),
    buildStep({ stepKey: "motion", result: null }),
  ];

  await device.putSession(buildDocument(device, { steps }));

  expect(await testApp.database.select().from(sessions).where(eq(sessions.storeId, device.storeId))).toMatchObject([
    { recordedStepCount: 3, failedStepKeys: ["touch", "audio"] },
  ]);
});

describe("revisions", () => {
  async function storeFifthRevision() {
    const device = await pairTestDevice(createTestApp());
    const steps = [buildStep({ readings: { a: 1, b: 2 } }), buildStep({ stepKey: "touch" })];
    const document = buildDocument(device, { revision: 5, steps, startedAt: "2027-01-09T20:00:00.000Z" });
    await device.putSession(document);
    return { device, document };
  }

  test("a higher one replaces the fields and the steps", async () => {
    const { device, document } = await storeFifthRevision();
    const nextDocument = { ...document, revision: 6, serial: null, steps: [buildStep({ result: "fail" })] };

    await device.putSession(nextDocument);

    expect((await device.listSessions()).items).toEqual([{ ...nextDocument, recordNumber: 1, missingPhotoIds: [] }]);
  });

  test("a lower one changes nothing and gets the stored revision", async () => {
    const { device, document } = await storeFifthRevision();

    const response = await device.putSession({ ...document, revision: 4, deviceLabel: "Stale", steps: [] });

    expect(await response.json()).toMatchObject({ revision: 5 });
    expect((await device.listSessions()).items).toMatchObject([document]);
  });

  test("a repeat succeeds with another key order, step order and UTC offset", async () => {
    const { device, document } = await storeFifthRevision();
    const steps = [document.steps[1], { ...document.steps[0], readings: { b: 2, a: 1 } }];

    const response = await device.putSession({ ...document, steps, startedAt: "2027-01-09T14:00:00-06:00" });

    expect(await response.json()).toMatchObject({ revision: 5, recordNumber: 1 });
  });

  test("a repeat succeeds with its ids in upper case", async () => {
    const device = await pairTestDevice(createTestApp());
    const photo = buildPhoto("front");
    const document = buildCompletedDocument(device, { photos: [photo] });
    await device.putSession(document);

    const response = await device.putSession({
      ...document,
      id: document.id.toUpperCase(),
      storeId: document.storeId.toUpperCase(),
      deviceId: document.deviceId.toUpperCase(),
      photos: [{ ...photo, id: photo.id.toUpperCase() }],
    });

    expect(await response.json()).toMatchObject({ revision: 1, recordNumber: 1 });
  });

  test("other content at the stored one conflicts", async () => {
    const { device, document } = await storeFifthRevision();
    const steps = document.steps.map((step) => ({ ...step, note: "Changed" }));

    await expectProblem(await device.putSession({ ...document, steps }), 409, "session_conflict");
  });

  test.for(["completed", "cancelled"] as const)("a higher one of a %s record conflicts", async (status) => {
    const device = await pairTestDevice(createTestApp());
    const document =
      status === "completed" ? buildCompletedDocument(device) : buildDocument(device, { status, cancelReason: "Left" });
    await device.putSession(document);

    await expectProblem(await device.putSession({ ...document, revision: 2 }), 409, "session_conflict", status);
    expect((await device.listSessions()).items).toMatchObject([document]);
  });
});

describe("access", () => {
  test.for(["storeId", "deviceId"] as const)("a pairing that shares only the %s gets 404", async (sharedField) => {
    const testApp = createTestApp();
    const device = await pairTestDevice(testApp);
    const otherDevice = await pairTestDevice(testApp, { [sharedField]: device[sharedField] });
    const document = buildDocument(device);
    await device.putSession(document);

    const response = await otherDevice.putSession(buildDocument(otherDevice, { id: document.id, revision: 2 }));

    await expectProblem(response, 404, "not_found");
    expect((await otherDevice.listSessions()).items).toEqual([]);
  });

  test("a device continues its session after pairing again", async () => {
    const testApp = createTestApp();
    const device = await pairTestDevice(testApp);
    const document = buildDocument(device);
    await device.putSession(document);
    const { putSession } = await pairTestDevice(testApp, { storeId: device.storeId, deviceId: device.deviceId });

    expect(await (await putSession({ ...document, revision: 2 })).json()).toMatchObject({
      revision: 2,
      recordNumber: 1,
    });
  });
});

describe("concurrent requests", () => {
  test("five identical PUTs all succeed and use one record number", async () => {
    const device = await pairTestDevice(createTestApp());
    const document = buildCompletedDocument(device);

    const responses = await Promise.all(Array.from({ length: 5 }, () => device.putSession(document)));

    for (const response of responses) expect(await response.json()).toMatchObject({ recordNumber: 1 });
    expect(await (await device.putSession(buildDocument(device))).json()).toMatchObject({ recordNumber: 2 });
  });

  test("each store's record numbers have no gaps", async () => {
    const testApp = createTestApp();
    const devices = [await pairTestDevice(testApp), await pairTestDevice(testApp)];
    const uploads = devices.flatMap((device) =>
      Array.from({ length: 20 }, () => ({ device, document: buildCompletedDocument(device) })),
    );

    const responses = await Promise.all(
      uploads.flatMap(({ device, document }) => [device.putSession(document), device.putSession(document)]),
    );

    expect(responses.filter((response) => !response.ok)).toEqual([]);
    for (const device of devices) {
      const recordNumbers = (await device.listSessions()).items.map((item) => item.recordNumber);
      expect(recordNumbers).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index));
    }
  });

  test("each receipt has the record number that its session is stored with", async () => {
    const testApp = createTestApp();
    const devices = await Promise.all(Array.from({ length: 4 }, () => pairTestDevice(testApp)));
    const senders = [...devices, ...devices, ...devices];

    const responses = await Promise.all(senders.map((device) => device.putSession(buildCompletedDocument(device))));

    for (const [index, device] of senders.entries()) {
      const receipt = await responses[index].json();
      expect((await device.listSessions()).items).toContainEqual(expect.objectContaining(receipt));
    }
  });

  test("a session that MySQL refuses fails alone and uses no record number", async () => {
    const testApp = createTestApp();
    const device = await pairTestDevice(testApp);
    const [pairingRow] = await testApp.database.select().from(pairings).where(eq(pairings.storeId, device.storeId));
    const saveSession = createSessionSaver(testApp.database);
    const saveWithPairingId = (id) =>
      saveSession({
        document: buildCompletedDocument(device),
        pairing: { ...pairingRow, id, organizationId: randomUUID() },
        receivedAt: new Date(),
      });

    const results = await Promise.allSettled([pairingRow.id, "unknown", pairingRow.id].map(saveWithPairingId));

    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect((await device.listSessions()).items).toMatchObject([{ recordNumber: 2 }, { recordNumber: 1 }]);
  });

  test("a locked record counter blocks only its own store", async () => {
    const testApp = createTestApp();
    const devices = await Promise.all(Array.from({ length: 12 }, () => pairTestDevice(testApp)));

    const { blockedResponse, otherResponses } = await testApp.database.transaction(async (transaction) => {
      await transaction.insert(recordCounters).values({ storeId: devices[0].storeId, lastRecordNumber: 0 });
      const [blockedResponse, ...responses] = devices.map((device) => device.putSession(buildDocument(device)));
      return { blockedResponse, otherResponses: await Promise.all(responses) };
    });

    for (const response of [...otherResponses, await blockedResponse]) {
      expect(await response.json()).toMatchObject({ recordNumber: 1 });
    }
  });

  test("the highest revision is stored whole, in any order of arrival", async () => {
    const device = await pairTestDevice(createTestApp());
    const { id } = buildDocument(device);
    const documents = [3, 7, 1, 9, 2, 8, 5, 4, 6].map((revision) =>
      buildDocument(device, {
        id,
        revision,
        steps: [buildStep({ note: `${revision}` })],
        photos: [buildPhoto("rear")],
      }),
    );

    const responses = await Promise.all(documents.map(device.putSession));

    expect(responses.filter((response) => !response.ok)).toEqual([]);
    expect((await device.listSessions()).items).toMatchObject(documents.filter(({ revision }) => revision === 9));
  });
});
