import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { buildPhoto } from "../../../test/support/documents.ts";
import {
  buildSteps,
  CANCELLED,
  copyEvaluation,
  createPortalWithOwner,
  createTestEvaluation,
  IN_PROGRESS,
  listEvaluationIds,
  listEvaluations,
  postOutcome,
  postSerialCorrection,
} from "../../../test/support/evaluations.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../clock.ts";
import { stores } from "../../db/schema/organizations.ts";
import type { EvaluationFilter } from "../../domain/evaluationFilter.ts";
import type { SessionDocument } from "../sessions/schemas.ts";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };

test.for<[EvaluationFilter, Partial<SessionDocument>]>([
  [{ status: "cancelled" }, CANCELLED],
  [{ grade: "parts" }, { grade: "parts" }],
  [{ technician: "Ana Ruiz" }, { technicianName: "Ana Ruiz" }],
  [{ failedStep: "touch" }, { steps: buildSteps({ touch: { result: "fail" } }) }],
  [{ missingSerial: "true" }, { serial: null }],
  [{ missingPhotos: "true" }, { photos: [buildPhoto("front")] }],
])("selects and counts by %o", async ([filter, overrides]) => {
  const { portal, owner } = await createPortalWithOwner();
  await createTestEvaluation(portal, { steps: buildSteps({ audio: { result: "fail" } }) });
  const { id } = await createTestEvaluation(portal, overrides);

  expect(await listEvaluations(owner, filter)).toMatchObject({ items: [{ id }], totalCount: 1, isCountCapped: false });
});

test.for([0, 1000])("lists a step that failed alone or with others, beside %i older matches", async (copyCount) => {
  const { portal, owner } = await createPortalWithOwner();
  const failure = { result: "fail" };
  const time = "2027-01-01T20:00:00Z";
  const oldest = await createTestEvaluation(portal, { steps: buildSteps({ touch: failure }) }, { time });
  if (copyCount > 0) await copyEvaluation(portal, oldest.id, copyCount);
  const withOthers = await createTestEvaluation(portal, {
    steps: buildSteps({ touch: failure, connectivity: failure }),
  });
  const alone = await createTestEvaluation(portal, { steps: buildSteps({ touch: failure }) });
  await createTestEvaluation(portal, { steps: buildSteps({ connectivity: failure }) });

  const ids = await listEvaluationIds(owner, { failedStep: "touch" });

  expect(ids.slice(0, 2)).toEqual([alone.id, withOthers.id]);
});

test("filters by the latest outcome, or by having none", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const withoutOutcome = await createTestEvaluation(portal);
  const { id } = await createTestEvaluation(portal);
  await postOutcome(owner, id, { kind: "declined" });
  await postOutcome(owner, id, { kind: "purchased", amountPaid: 100 });

  expect(await listEvaluationIds(owner, { outcome: "purchased" })).toEqual([id]);
  expect(await listEvaluationIds(owner, { outcome: "declined" })).toEqual([]);
  expect(await listEvaluationIds(owner, { outcome: "none" })).toEqual([withoutOutcome.id]);
});

test("merges every outcome of a status in list order", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const purchased = await createTestEvaluation(portal);
  const withoutOutcome = await createTestEvaluation(portal);
  const declined = await createTestEvaluation(portal);
  await createTestEvaluation(portal, CANCELLED);
  await postOutcome(owner, purchased.id, { kind: "purchased", amountPaid: 100 });
  await postOutcome(owner, declined.id, { kind: "declined" });

  expect(await listEvaluationIds(owner, { status: "completed" })).toEqual([
    declined.id,
    withoutOutcome.id,
    purchased.id,
  ]);
});

test.for([IN_PROGRESS, CANCELLED])("neither shows nor matches the draft grade of status $status", async (status) => {
  const { portal, owner } = await createPortalWithOwner();
  await createTestEvaluation(portal, { ...status, grade: "A", offerAmount: 5000 });

  expect((await listEvaluations(owner)).items).toMatchObject([{ grade: null, offerAmount: null }]);
  expect(await listEvaluationIds(owner, { grade: "A" })).toEqual([]);
});

test("stops listing a missing serial once a correction adds it", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id } = await createTestEvaluation(portal, { serial: null });

  await postSerialCorrection(owner, id, "004400001234564");

  expect(await listEvaluationIds(owner, { missingSerial: "true" })).toEqual([]);
});

test("lists missing photos from their declaration until the last upload", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const [front, rear] = [buildPhoto("front"), buildPhoto("rear")];
  const { id, device, document, uploadPhoto } = await createTestEvaluation(portal, IN_PROGRESS);

  await device.putSession({ ...document, revision: 2, photos: [front, rear] });
  expect(await listEvaluationIds(owner, { missingPhotos: "true" })).toEqual([id]);
  await uploadPhoto(front.id);
  expect(await listEvaluationIds(owner, { missingPhotos: "true" })).toEqual([id]);
  await uploadPhoto(rear.id);
  expect(await listEvaluationIds(owner, { missingPhotos: "true" })).toEqual([]);
});

test("lists no missing photos after both upload concurrently", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const photos = [buildPhoto("front"), buildPhoto("rear")];
  const { uploadPhoto } = await createTestEvaluation(portal, { photos });

  await Promise.all(photos.map(({ id }) => uploadPhoto(id)));

  expect(await listEvaluationIds(owner, { missingPhotos: "true" })).toEqual([]);
});

test("lists sessions open for over an hour unless they are voided", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id } = await createTestEvaluation(portal, IN_PROGRESS);
  await postOutcome(owner, (await createTestEvaluation(portal, IN_PROGRESS)).id, { kind: "voided", reason: "Left" });
  await createTestEvaluation(portal);
  portal.clock.advanceTime(2 * MINUTE_MS);
  await createTestEvaluation(portal, IN_PROGRESS);
  portal.clock.advanceTime(59 * MINUTE_MS);

  expect(await listEvaluationIds(owner, { openOverHour: "true" })).toEqual([id]);
});

test("lists 2027-02-01T00:30:00Z under January in Chicago and February in Tokyo", async () => {
  const { portal, owner } = await createPortalWithOwner();
  await portal.database.update(stores).set({ timeZone: "Asia/Tokyo" }).where(eq(stores.id, portal.otherStoreId));
  const time = "2027-02-01T00:30:00Z";
  const chicago = await createTestEvaluation(portal, {}, { time });
  const tokyo = await createTestEvaluation(portal, {}, { time, storeId: portal.otherStoreId });

  expect(await listEvaluationIds(owner, JANUARY)).toEqual([chicago.id]);
  expect(await listEvaluationIds(owner, FEBRUARY)).toEqual([tokyo.id]);
});

test("lists a January 31 evaluation purchased on February 2 under each month by date basis", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id } = await createTestEvaluation(portal, {}, { time: "2027-01-31T20:00:00Z" });
  portal.clock.setTime("2027-02-02T20:00:00Z");
  await postOutcome(owner, id, { kind: "purchased", amountPaid: 100 });

  expect(await listEvaluationIds(owner, JANUARY)).toEqual([id]);
  expect(await listEvaluationIds(owner, FEBRUARY)).toEqual([]);
  expect(await listEvaluationIds(owner, { ...JANUARY, dateBasis: "purchase" })).toEqual([]);
  expect(await listEvaluationIds(owner, { ...FEBRUARY, dateBasis: "purchase" })).toEqual([id]);
});

test("pages through equal times in several stores without a gap or a repeat", async () => {
  const { portal, owner } = await createPortalWithOwner();
  for (const storeId of [portal.storeId, portal.otherStoreId]) {
    const { id } = await createTestEvaluation(portal, {}, { storeId, time: "2027-01-09T20:00:00Z" });
    await copyEvaluation(portal, id, 19);
  }

  const firstPage = await listEvaluations(owner);
  const secondPage = await listEvaluations(owner, { cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([40, 40]);
  expect(secondPage).toMatchObject({ nextCursor: null, totalCount: 40 });
});

test("lists a combined filter in order, across the boundaries of its scan windows", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const now = portal.clock.getCurrentTime();
  const expectedIds = [];
  for (const dayCount of [0, 7, 8, 60, 61]) {
    const time = addMilliseconds(now, -dayCount * DAY_MS).toISOString();
    expectedIds.push((await createTestEvaluation(portal, { grade: "C" }, { time })).id);
  }
  portal.clock.setTime(now.toISOString());

  expect(await listEvaluationIds(owner, { grade: "C", status: "completed" })).toEqual(expectedIds);
});

test("pages a combined filter across scan windows without a gap or a repeat", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const older = await createTestEvaluation(portal, { grade: "C" }, { time: "2026-12-20T20:00:00Z" });
  const newer = await createTestEvaluation(
    portal,
    { grade: "C" },
    { time: "2027-01-09T20:00:00Z", storeId: portal.otherStoreId },
  );
  for (const { id } of [older, newer]) await copyEvaluation(portal, id, 19);
  const filter = { grade: "C", status: "completed" };

  const firstPage = await listEvaluations(owner, filter);
  const secondPage = await listEvaluations(owner, { ...filter, cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([40, 40]);
});

test("lists a failed step that the largest store does not have", async () => {
  const { portal, owner } = await createPortalWithOwner();
  await createTestEvaluation(portal);
  await createTestEvaluation(portal);
  const steps = buildSteps({ motion: { result: "fail" } });
  const { id } = await createTestEvaluation(portal, { steps }, { storeId: portal.otherStoreId });

  expect(await listEvaluationIds(owner, { failedStep: "motion" })).toEqual([id]);
});

test("caps the count unless the filter has a first day", async () => {
  const { portal, owner } = await createPortalWithOwner();
  await copyEvaluation(portal, (await createTestEvaluation(portal)).id, 119);

  expect(await listEvaluations(owner)).toMatchObject({ totalCount: 100, isCountCapped: true });
  expect(await listEvaluations(owner, { from: "2000-01-01" })).toMatchObject({ totalCount: 120, isCountCapped: false });
});

test.for(["from=2027-02-30", "to=9999-12-31", "grade=E", "storeId=1"])("names the field of %s", async (query) => {
  const { owner } = await createPortalWithOwner();

  await expectProblem(
    await owner.sendRequest("GET", `/evaluations?${query}`),
    400,
    "validation_failed",
    query.split("=")[0],
  );
});

test("keeps the name on the 12 records of a deactivated technician", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id: userId, name } = await portal.signInAs("technician");
  await copyEvaluation(portal, (await createTestEvaluation(portal, { technicianName: name })).id, 11);

  expect((await owner.sendRequest("POST", `/staff/${userId}/deactivate`)).ok).toBe(true);

  expect((await listEvaluations(owner, { technician: name })).totalCount).toBe(12);
  expect(await owner.getJson("/technician-names")).toEqual([name]);
});
