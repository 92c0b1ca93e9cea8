import { expect, test } from "vitest";
import { buildPhoto, buildStep } from "../../../test/support/documents.ts";
import { createTestEvaluation, IN_PROGRESS, postOutcome } from "../../../test/support/evaluations.ts";
import { createTestPortal } from "../../../test/support/staff.ts";

async function createCounterFixture() {
  const portal = await createTestPortal();
  const technician = await portal.signInAs("technician");
  const listItems = async () => (await technician.getJson(`/counter?storeId=${portal.storeId}`)).items;
  return { portal, technician, listItems };
}

test("lists the store's evaluations of its current day, newest first", async () => {
  const { portal, listItems } = await createCounterFixture();
  await createTestEvaluation(portal, {}, { time: "2027-01-09T05:59:00Z" });
  const first = await createTestEvaluation(portal, {}, { time: "2027-01-09T06:00:00Z" });
  await createTestEvaluation(portal, {}, { storeId: portal.otherStoreId });
  const last = await createTestEvaluation(portal, {}, { time: "2027-01-10T05:59:00Z" });

  expect(await listItems()).toMatchObject([{ id: last.id }, { id: first.id }]);
});

test("shows the step results of an open session and not its draft grade", async () => {
  const { portal, listItems } = await createCounterFixture();
  await createTestEvaluation(portal, { ...IN_PROGRESS, grade: "A", steps: [buildStep({ result: "fail" })] });

  expect(await listItems()).toMatchObject([
    { grade: null, isFullySynced: false, steps: [{ stepKey: "display", result: "fail" }] },
  ]);
});

test("sends no amount, serial or reference", async () => {
  const { portal, technician, listItems } = await createCounterFixture();
  const { id } = await createTestEvaluation(portal, { offerAmount: 7_654_321, customerRef: "T-20417" });
  await postOutcome(technician, id, { kind: "purchased", amountPaid: 8_765_432 });

  const items = await listItems();

  expect(items).toMatchObject([{ outcome: "purchased" }]);
  expect(JSON.stringify(items)).not.toMatch(/amount|7654321|8765432|004400001234564|T-20417/i);
});

test("reports a record as fully synced only after its last photo", async () => {
  const { portal, listItems } = await createCounterFixture();
  const [front, rear] = [buildPhoto("front"), buildPhoto("rear")];
  const { uploadPhoto } = await createTestEvaluation(portal, { photos: [front, rear] });

  await uploadPhoto(front.id);
  expect(await listItems()).toMatchObject([{ receivedPhotoCount: 1, expectedPhotoCount: 2, isFullySynced: false }]);
  await uploadPhoto(rear.id);
  expect(await listItems()).toMatchObject([{ receivedPhotoCount: 2, expectedPhotoCount: 2, isFullySynced: true }]);
});

test("reports a customer's device as paired until it unpairs", async () => {
  const { portal, listItems } = await createCounterFixture();
  const { device } = await createTestEvaluation(portal);
  expect(await listItems()).toMatchObject([{ isPairingActive: true }]);

  await device.sendRequest("POST", "/pairing/unpair");

  expect(await listItems()).toMatchObject([{ isPairingActive: false }]);
});

test("does not report a store unit's pairing", async () => {
  const { portal, listItems } = await createCounterFixture();
  await createTestEvaluation(portal, {}, { kind: "store_unit" });

  expect(await listItems()).toMatchObject([{ isPairingActive: false }]);
});

test("flags only the later of two evaluations of a serial", async () => {
  const { portal, listItems } = await createCounterFixture();
  await createTestEvaluation(portal);
  await createTestEvaluation(portal, IN_PROGRESS);

  expect(await listItems()).toMatchObject([{ hasPreviousEvaluations: true }, { hasPreviousEvaluations: false }]);
});
