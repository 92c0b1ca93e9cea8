import { expect, vi } from "vitest";
import { processPhoto } from "../../../src/modules/photos/processing.ts";
import type { StoredSession } from "../../../src/modules/sessions/schemas.ts";
import { pairTestDevice } from "../../support/devices.ts";
import { buildCompletedDocument, buildPhoto, createImage } from "../../support/documents.ts";
import { readJson, type TestPortal } from "../../support/staff.ts";

/** Exceeds the 20 connections of an instance's pool. */
const DEVICE_COUNT = 24;
const RECORDS_PER_PHASE = 100;

type Device = Awaited<ReturnType<typeof pairTestDevice>>;

interface AcknowledgedRecord {
  device: Device;
  session: StoredSession;
  photoPath: string;
}

const image = await createImage().jpeg().toBuffer();

async function uploadRecord(device: Device): Promise<AcknowledgedRecord> {
  const photo = buildPhoto("front");
  const document = buildCompletedDocument(device, { deviceLabel: "Трещина 屏幕 📱", photos: [photo] });
  const { recordNumber } = await readJson(await device.putSession(document));
  const { remotePath } = await readJson(await device.uploadPhoto(document.id, photo.id, image));
  return { device, session: { ...document, recordNumber, missingPhotoIds: [] }, photoPath: remotePath };
}

/** Pairs the devices, which then upload records until `stop`. No acknowledged request is ever repeated. */
export async function startLoad(portal: TestPortal) {
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => pairTestDevice(portal, { storeId: portal.storeId })),
  );
  const records: AcknowledgedRecord[] = [];
  let isStopped = false;
  const completion = Promise.all(
    devices.map(async (device) => {
      while (!isStopped) records.push(await uploadRecord(device));
    }),
  );

  return {
    records,
    async waitForProgress() {
      const expectedCount = records.length + RECORDS_PER_PHASE;
      await Promise.race([completion, vi.waitUntil(() => records.length >= expectedCount, { timeout: 90_000 })]);
    },
    async stop() {
      isStopped = true;
      await completion;
    },
  };
}

async function listAllSessions(device: Device, query = ""): Promise<StoredSession[]> {
  const { items, nextCursor } = await device.listSessions(query);
  return nextCursor === null ? items : [...items, ...(await listAllSessions(device, `?cursor=${nextCursor}`))];
}

/** Asserts that the API returns each record field for field, and its photo byte for byte. */
export async function expectRecordsStored(records: AcknowledgedRecord[]) {
  const expectedPhoto = (await processPhoto(image)).full;
  await Promise.all(
    [...Map.groupBy(records, ({ device }) => device)].map(async ([device, deviceRecords]) => {
      const storedSessions = await listAllSessions(device);
      for (const { session, photoPath } of deviceRecords) {
        expect(storedSessions.find(({ id }) => id === session.id)).toEqual(session);
        const response = await device.sendRequest("GET", photoPath);
        expect(Buffer.from(await response.arrayBuffer())).toEqual(expectedPhoto);
      }
    }),
  );
}
