import { expect, test } from "vitest";
import { pairTestDevice } from "../../../test/support/devices.ts";
import { buildDocument } from "../../../test/support/documents.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestApp } from "../../../test/support/testApp.ts";

async function pairDeviceWithSessions(sessionCount: number) {
  const device = await pairTestDevice(createTestApp());
  for (let index = 0; index < sessionCount; index++) await device.putSession(buildDocument(device));
  return device;
}

test("returns 50 sessions by default", async () => {
  const device = await pairDeviceWithSessions(51);

  expect((await device.listSessions()).items).toHaveLength(50);
});

test("pages newest first, unaffected by a session that arrives between pages", async () => {
  const device = await pairDeviceWithSessions(4);

  const firstPage = await device.listSessions("?limit=2");
  await device.putSession(buildDocument(device));
  const secondPage = await device.listSessions(`?limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((item) => item.recordNumber)).toEqual([4, 3, 2, 1]);
  expect(secondPage.nextCursor).toBeNull();
});

test.for([
  ["limit", "0"],
  ["limit", "201"],
  ["limit", "ten"],
  ["cursor", "abc"],
])("refuses %s=%s", async ([name, value]) => {
  const device = await pairDeviceWithSessions(0);

  await expectProblem(await device.sendRequest("GET", `/sessions?${name}=${value}`), 400, "validation_failed", name);
});
