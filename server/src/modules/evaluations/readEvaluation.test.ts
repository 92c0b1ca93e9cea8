import { describe, expect, test } from "vitest";
import { buildPhoto } from "../../../test/support/documents.ts";
import {
  buildSteps,
  createPortalWithOwner,
  createTestEvaluation,
  getEvaluation,
  listEvaluationIds,
  postOutcome,
  postSerialCorrection,
  sendAnnotation,
} from "../../../test/support/evaluations.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { createTestPortal } from "../../../test/support/staff.ts";

test("returns 8 results with their notes and sub-results, character for character", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const steps = buildSteps({
    display: { result: "fail", note: "Трещина 屏幕划痕 <b>&" },
    audio: { subResults: { speaker: "pass", earpiece: "fail" } },
    connectivity: { result: "na", note: "No SIM", readings: { wifiState: "connected" } },
  });
  const { id } = await createTestEvaluation(portal, { steps });

  expect((await getEvaluation(owner, id)).steps).toEqual(steps);
});

test("serves a received photo and answers 404 for a missing one", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const [front, rear] = [buildPhoto("front"), buildPhoto("rear")];
  const { id, uploadPhoto } = await createTestEvaluation(portal, { photos: [front, rear] });
  await uploadPhoto(front.id);

  const response = await owner.sendRequest("GET", `/evaluations/${id}/photos/${front.id}/full`);

  expect(response.headers.get("Content-Type")).toBe("image/jpeg");
  await expectProblem(await owner.sendRequest("GET", `/evaluations/${id}/photos/${rear.id}/full`), 404, "not_found");
});

test("ends a technician's access to a record at the store's midnight", async () => {
  const portal = await createTestPortal();
  const technician = await portal.signInAs("technician");
  const photo = buildPhoto("front");
  const { id } = await createTestEvaluation(portal, { photos: [photo] }, { time: "2027-01-09T15:00:00Z" });

  portal.clock.setTime("2027-01-10T05:59:59Z");
  expect((await getEvaluation(technician, id)).id).toBe(id);

  portal.clock.setTime("2027-01-10T06:00:00Z");
  const responses = await Promise.all([
    technician.sendRequest("GET", `/evaluations/${id}`),
    technician.sendRequest("GET", `/evaluations/${id}/photos/${photo.id}/full`),
    sendAnnotation(technician, id, "outcomes", { kind: "declined" }),
    sendAnnotation(technician, id, "comments", { text: "Late" }),
  ]);
  for (const response of responses) await expectProblem(response, 403, "forbidden");
});

describe("other evaluations", () => {
  async function createChainFixture() {
    const { portal, owner } = await createPortalWithOwner();
    const march = await createTestEvaluation(
      portal,
      { grade: "A" },
      { storeId: portal.otherStoreId, time: "2027-03-10T18:00:00Z" },
    );
    await postOutcome(owner, march.id, { kind: "purchased", amountPaid: 31_000 });
    const june = await createTestEvaluation(portal, {}, { time: "2027-06-10T18:00:00Z" });
    return { portal, owner, march, june };
  }

  test("links the records of one IMEI at two stores to each other", async () => {
    const { owner, march, june } = await createChainFixture();

    expect((await getEvaluation(owner, june.id)).otherEvaluations).toMatchObject([{ id: march.id, isPrevious: true }]);
    expect((await getEvaluation(owner, march.id)).otherEvaluations).toMatchObject([{ id: june.id, isPrevious: false }]);
  });

  test("gives a technician the store, date, grade and outcome, but no id or amount", async () => {
    const { portal, june } = await createChainFixture();

    expect((await getEvaluation(await portal.signInAs("technician"), june.id)).otherEvaluations).toEqual([
      {
        id: null,
        storeName: "Uptown Store",
        day: "2027-03-10",
        status: "completed",
        grade: "A",
        outcome: "purchased",
        isPrevious: true,
      },
    ]);
  });

  test("shows another organization neither record", async () => {
    await createChainFixture();
    const { portal, owner } = await createPortalWithOwner();
    const { id } = await createTestEvaluation(portal);

    expect((await getEvaluation(owner, id)).otherEvaluations).toEqual([]);
    expect(await listEvaluationIds(owner, { search: "004400001234564" })).toEqual([id]);
  });

  test.for([
    { serial: "004400001234572", secondarySerial: "004400001234564" },
    { serial: "00440000123456", secondarySerial: null },
  ])("links IMEI 004400001234564 to %o", async (serials) => {
    const { portal, owner } = await createPortalWithOwner();
    const first = await createTestEvaluation(portal, serials);
    const second = await createTestEvaluation(portal, { serial: "004400001234564" });

    expect((await getEvaluation(owner, second.id)).otherEvaluations).toMatchObject([{ id: first.id }]);
    expect((await getEvaluation(owner, first.id)).otherEvaluations).toMatchObject([{ id: second.id }]);
  });

  test("links by the corrected serial instead of the mistyped one", async () => {
    const { portal, owner, march, june } = await createChainFixture();
    const sameDevice = await createTestEvaluation(portal, { serial: "004400001234572" });

    await postSerialCorrection(owner, june.id, "004400001234572");

    expect((await getEvaluation(owner, march.id)).otherEvaluations).toEqual([]);
    expect((await getEvaluation(owner, sameDevice.id)).otherEvaluations).toMatchObject([{ id: june.id }]);
  });

  test("does not link records without a serial", async () => {
    const { portal, owner } = await createPortalWithOwner();
    await createTestEvaluation(portal, { serial: null });
    const { id } = await createTestEvaluation(portal, { serial: null });

    expect((await getEvaluation(owner, id)).otherEvaluations).toEqual([]);
  });
});
