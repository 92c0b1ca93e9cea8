import { expect, test } from "vitest";
import { buildPhoto } from "../../../test/support/documents.ts";
import {
  buildSteps,
  CANCELLED,
  copyEvaluation,
  createPortalWithOwner,
  createTestEvaluation,
  IN_PROGRESS,
  listEvaluations,
  postOutcome,
} from "../../../test/support/evaluations.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { getOverview } from "../../../test/support/reports.ts";
import type { Figure } from "./schemas.ts";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };

function listFigures(value: unknown): Figure[] {
  if (typeof value !== "object" || value === null) return [];
  return "count" in value ? [value as Figure] : Object.values(value).flatMap(listFigures);
}

async function createVariedOverview() {
  const { portal, owner } = await createPortalWithOwner();
  const earlier = await createTestEvaluation(portal, { technicianName: "Zoe" }, { time: "2026-12-30T18:00:00Z" });
  portal.clock.setTime("2027-01-05T18:00:00Z");
  await postOutcome(owner, earlier.id, { kind: "purchased", amountPaid: 700 });
  const withoutSerial = await createTestEvaluation(portal, { technicianName: "José", serial: null, grade: "A" });
  await postOutcome(owner, withoutSerial.id, { kind: "purchased", amountPaid: 1999 });
  const declined = await createTestEvaluation(portal, {
    technicianName: "jose",
    serial: null,
    steps: buildSteps({ touch: { result: "fail" }, audio: { result: "fail" } }),
  });
  await postOutcome(owner, declined.id, { kind: "declined" });
  const voided = await createTestEvaluation(portal, { steps: buildSteps({ audio: { result: "fail" } }) });
  await postOutcome(owner, voided.id, { kind: "purchased", amountPaid: 5000 });
  await postOutcome(owner, voided.id, { kind: "voided", reason: "Returned" });
  await createTestEvaluation(portal, { grade: "parts", photos: [buildPhoto("rear")] });
  await createTestEvaluation(portal, CANCELLED);
  await createTestEvaluation(portal, IN_PROGRESS);
  await createTestEvaluation(portal, {}, { storeId: portal.otherStoreId });
  await createTestEvaluation(portal, IN_PROGRESS, { time: "2027-01-06T18:00:00Z" });
  return {
    owner,
    overview: await getOverview(owner, { storeId: portal.storeId, from: "2027-01-04", to: "2027-01-06" }),
  };
}

test("counts a store's evaluations by state, grade, failed step and technician", async () => {
  const { overview } = await createVariedOverview();

  expect(overview).toMatchObject({
    evaluations: { count: 7 },
    completed: { count: 4 },
    purchases: { count: 2 },
    amountPaid: 2699,
    days: [
      [0, 0],
      [6, 1],
      [1, 0],
    ].map(([count, purchasedCount]) => ({ evaluations: { count }, purchased: { count: purchasedCount } })),
    grades: [1, 2, 0, 0, 1].map((count) => ({ evaluations: { count } })),
    failedSteps: [
      { stepKey: "audio", evaluations: { count: 2 } },
      { stepKey: "touch", evaluations: { count: 1 } },
    ],
    technicians: [
      { name: "Technician 07", evaluations: { count: 5 }, completed: { count: 2 }, amountPaid: 0 },
      { name: expect.stringMatching(/^jos/i), evaluations: { count: 2 }, amountPaid: 1999 },
      { name: "Zoe", evaluations: { count: 0 }, purchases: { count: 1 }, amountPaid: 700 },
    ],
    alerts: {
      noOutcome: { count: 1 },
      missingPhotos: { count: 1 },
      openOverHour: { count: 1 },
      missingSerial: { count: 1 },
    },
  });
});

test("every figure equals the list that it links to", async () => {
  const { owner, overview } = await createVariedOverview();
  const figures = listFigures(overview);

  expect(figures).toHaveLength(29);
  for (const { count, filter } of figures) {
    const { totalCount, items } = await listEvaluations(owner, filter);
    expect.soft([totalCount, items.length], JSON.stringify(filter)).toEqual([count, count]);
  }
});

test("every amount equals the sum of the list that it links to", async () => {
  const { owner, overview } = await createVariedOverview();

  for (const { purchases, amountPaid } of [overview, ...overview.technicians]) {
    const { items }: { items: { amountPaid: number }[] } = await listEvaluations(owner, purchases.filter);
    expect(items.reduce((sum, item) => sum + item.amountPaid, 0)).toBe(amountPaid);
  }
});

test("counts an evaluation of January 31 in January, and its purchase of February 2 in February", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { storeId } = portal;
  const { id } = await createTestEvaluation(portal, {}, { time: "2027-02-01T00:30:00Z" });
  portal.clock.setTime("2027-02-02T18:00:00Z");
  await postOutcome(owner, id, { kind: "purchased", amountPaid: 12_000 });

  expect(await getOverview(owner, { storeId, ...JANUARY })).toMatchObject({ evaluations: { count: 1 }, amountPaid: 0 });
  expect(await getOverview(owner, { storeId, ...FEBRUARY })).toMatchObject({
    evaluations: { count: 0 },
    amountPaid: 12_000,
  });
});

test("keeps a January purchase in January when its amount is corrected in February", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { storeId } = portal;
  const { id } = await createTestEvaluation(portal, {}, { time: "2027-01-20T18:00:00Z" });
  await postOutcome(owner, id, { kind: "purchased", amountPaid: 12_000 });
  portal.clock.setTime("2027-02-02T18:00:00Z");
  await postOutcome(owner, id, { kind: "purchased", amountPaid: 12_500 });

  expect((await getOverview(owner, { storeId, ...JANUARY })).amountPaid).toBe(12_500);
  expect((await getOverview(owner, { storeId, ...FEBRUARY })).amountPaid).toBe(0);
});

test("keeps the name of a deactivated technician on 12 records", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id: userId, name } = await portal.signInAs("technician");
  const { id } = await createTestEvaluation(portal, { technicianName: name }, { time: "2027-01-20T18:00:00Z" });
  await copyEvaluation(portal, id, 11);

  expect((await owner.sendRequest("POST", `/staff/${userId}/deactivate`)).ok).toBe(true);

  const { technicians } = await getOverview(owner, { storeId: portal.storeId, ...JANUARY });
  expect(technicians).toMatchObject([{ name, evaluations: { count: 12 } }]);
});

test.for([
  { hourCount: 23, from: "2027-03-13", to: "2027-03-15", start: "2027-03-14T06:00:00Z", end: "2027-03-15T05:00:00Z" },
  { hourCount: 25, from: "2027-11-06", to: "2027-11-08", start: "2027-11-07T05:00:00Z", end: "2027-11-08T06:00:00Z" },
])("bounds a $hourCount-hour day to the millisecond", async ({ from, to, start, end }) => {
  const { portal, owner } = await createPortalWithOwner();
  for (const timeMs of [Date.parse(start) - 1, Date.parse(start), Date.parse(end) - 1, Date.parse(end)]) {
    await createTestEvaluation(portal, {}, { time: new Date(timeMs) });
  }

  const { days } = await getOverview(owner, { storeId: portal.storeId, from, to });

  expect(days.map(({ evaluations }) => evaluations.count)).toEqual([1, 2, 1]);
});

test.for([
  { durationsMs: [], expectedMs: null },
  { durationsMs: [90_000, 10_000, 20_000], expectedMs: 20_000 },
  { durationsMs: [90_000, 10_000, 20_000, 30_000], expectedMs: 25_000 },
  { durationsMs: [-5000, 10_000], expectedMs: 10_000 },
])("gives the median $expectedMs for the durations $durationsMs", async ({ durationsMs, expectedMs }) => {
  const { portal, owner } = await createPortalWithOwner();
  const time = "2027-01-20T18:00:00Z";
  for (const durationMs of durationsMs) {
    await createTestEvaluation(portal, { startedAt: new Date(Date.parse(time) - durationMs).toISOString() }, { time });
  }

  expect((await getOverview(owner, { storeId: portal.storeId, ...JANUARY })).medianDurationMs).toBe(expectedMs);
});

test.for([
  "from=2027-01-02&to=2027-01-01",
  "from=2026-01-01&to=2027-01-02",
  "from=2027-02-30&to=2027-03-05",
  "from=2027-01-01",
])("refuses the range %s", async (range) => {
  const { portal, owner } = await createPortalWithOwner();

  await expectProblem(
    await owner.sendRequest("GET", `/overview?storeId=${portal.storeId}&${range}`),
    400,
    "validation_failed",
  );
});
