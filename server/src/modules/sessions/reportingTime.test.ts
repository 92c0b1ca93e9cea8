import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { buildCompletedDocument, buildDocument } from "../../../test/support/documents.ts";
import { createTestApp } from "../../../test/support/testApp.ts";
import { sessions } from "../../db/schema/sessions.ts";

const PAIRED_AT = "2027-03-01T12:00:00.000Z";
const RECEIVED_AT = "2027-03-01T12:10:00.000Z";

async function setUpDevice() {
  const testApp = createTestApp();
  testApp.clock.setTime(PAIRED_AT);
  const device = await pairTestDevice(testApp);
  testApp.clock.setTime(RECEIVED_AT);
  async function getReportingColumns() {
    const [row] = await testApp.database.select().from(sessions).where(eq(sessions.storeId, device.storeId));
    return { reportingTime: row?.reportingTime.toISOString(), hasClockSkew: row?.hasClockSkew };
  }
  return { testApp, device, getReportingColumns };
}

test.for([
  ["1980-01-06T00:00:00.000Z", true],
  ["2027-03-01T11:54:59.999Z", true],
  ["2027-03-01T11:55:00.000Z", false],
  ["2027-03-01T12:15:00.000Z", false],
  ["2027-03-01T12:15:00.001Z", true],
] as const)("completedAt %s is replaced by the time of receipt: %s", async ([completedAt, hasClockSkew]) => {
  const { device, getReportingColumns } = await setUpDevice();

  await device.putSession(buildCompletedDocument(device, { completedAt }));

  expect(await getReportingColumns()).toEqual({
    reportingTime: hasClockSkew ? RECEIVED_AT : completedAt,
    hasClockSkew,
  });
});

test("uses startedAt for an in-progress session", async () => {
  const { device, getReportingColumns } = await setUpDevice();

  await device.putSession(buildDocument(device, { startedAt: PAIRED_AT }));

  expect(await getReportingColumns()).toEqual({ reportingTime: PAIRED_AT, hasClockSkew: false });
});

test("keeps the first time of receipt across revisions with a skewed startedAt", async () => {
  const { testApp, device, getReportingColumns } = await setUpDevice();
  const document = buildDocument(device, { startedAt: "1980-01-06T00:00:00.000Z" });
  await device.putSession(document);
  testApp.clock.advanceTime(1000);

  await device.putSession({ ...document, revision: 2 });

  expect(await getReportingColumns()).toEqual({ reportingTime: RECEIVED_AT, hasClockSkew: true });
});

test("keeps completedAt of a record that is uploaded days later through a new pairing", async () => {
  const { testApp, device, getReportingColumns } = await setUpDevice();
  testApp.clock.setTime("2027-03-05T09:00:00.000Z");
  const { putSession } = await pairTestDevice(testApp, { storeId: device.storeId, deviceId: device.deviceId });

  await putSession(buildCompletedDocument(device, { completedAt: PAIRED_AT }));

  expect(await getReportingColumns()).toEqual({ reportingTime: PAIRED_AT, hasClockSkew: false });
});
