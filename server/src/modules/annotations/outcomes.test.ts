import { expect, test } from "vitest";
import {
  CANCELLED,
  createPortalWithOwner,
  createTestEvaluation,
  getEvaluation,
  IN_PROGRESS,
  postOutcome,
  sendAnnotation,
} from "../../../test/support/evaluations.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import type { TestStaff } from "../../../test/support/staff.ts";

const PURCHASE = { kind: "purchased", amountPaid: 31_000 };
const REVERSALS = [{ kind: "declined" }, { kind: "voided", reason: "Wrong record" }];

/** The evaluation completes on January 31 at 6:30 PM in the store's time zone. */
async function createOutcomeFixture(overrides = {}) {
  const { portal, owner } = await createPortalWithOwner();
  const evaluation = await createTestEvaluation(portal, overrides, { time: "2027-02-01T00:30:00Z" });
  return { portal, owner, ...evaluation };
}

async function listOutcomeTitles(staff: TestStaff, sessionId: string) {
  const { history } = await getEvaluation(staff, sessionId);
  return history.filter(({ kind }) => kind === "outcome").map(({ title }) => title);
}

test("dates a purchase by the store's current day", async () => {
  const { owner, id } = await createOutcomeFixture();

  await postOutcome(owner, id, PURCHASE);

  expect(await getEvaluation(owner, id)).toMatchObject({
    outcome: "purchased",
    amountPaid: 31_000,
    purchaseDate: "2027-01-31",
    offerAmount: 12_000,
  });
});

test("records and audits one outcome for concurrent identical requests", async () => {
  const { owner, id } = await createOutcomeFixture();

  await Promise.all(Array.from({ length: 5 }, () => postOutcome(owner, id, PURCHASE)));

  expect(await listOutcomeTitles(owner, id)).toEqual(["Purchased for $310.00"]);
  expect((await owner.getJson("/audit-entries?action=session.outcome_recorded")).items).toMatchObject([
    { subjectId: id, subjectLabel: "No. 1 · Pixel 8", description: "Purchased for $310.00 · Jan 31, 2027" },
  ]);
});

test("lets a technician record a purchase after a decline, and keeps both", async () => {
  const { portal, id } = await createOutcomeFixture();
  const technician = await portal.signInAs("technician");

  await postOutcome(technician, id, { kind: "declined" });
  await postOutcome(technician, id, PURCHASE);

  expect(await listOutcomeTitles(technician, id)).toEqual(["Purchased for $310.00", "Declined"]);
});

test("keeps a January purchase date when the amount is corrected in February", async () => {
  const { portal, owner, id } = await createOutcomeFixture();
  await postOutcome(owner, id, PURCHASE);
  portal.clock.setTime("2027-02-10T18:00:00Z");

  await postOutcome(owner, id, { ...PURCHASE, amountPaid: 0 });

  expect(await getEvaluation(owner, id)).toMatchObject({ amountPaid: 0, purchaseDate: "2027-01-31" });
});

test.for(REVERSALS)(
  "keeps a January purchase date when it is $kind and restored on one February day",
  async (reversal) => {
    const { portal, owner, id } = await createOutcomeFixture();
    await postOutcome(owner, id, PURCHASE);
    portal.clock.setTime("2027-02-10T18:00:00Z");
    await postOutcome(owner, id, reversal);
    const { defaultPurchaseDate } = await getEvaluation(owner, id);

    await postOutcome(owner, id, PURCHASE);

    expect(defaultPurchaseDate).toBe("2027-01-31");
    expect((await getEvaluation(owner, id)).purchaseDate).toBe("2027-01-31");
  },
);

test.for(REVERSALS)("dates a purchase today when the previous one was $kind on an earlier day", async (reversal) => {
  const { portal, owner, id } = await createOutcomeFixture();
  await postOutcome(owner, id, PURCHASE);
  await postOutcome(owner, id, reversal);
  portal.clock.setTime("2027-02-02T18:00:00Z");

  await postOutcome(owner, id, PURCHASE);

  expect((await getEvaluation(owner, id)).purchaseDate).toBe("2027-02-02");
});

test("lets a manager change the purchase date", async () => {
  const { portal, id } = await createOutcomeFixture();
  const manager = await portal.signInAs("manager");
  portal.clock.setTime("2027-02-10T18:00:00Z");

  await postOutcome(manager, id, { ...PURCHASE, purchaseDate: "2027-02-02" });

  expect(await listOutcomeTitles(manager, id)).toEqual(["Purchased for $310.00, dated Feb 2, 2027"]);
});

test("refuses another purchase date from a technician", async () => {
  const { portal, id } = await createOutcomeFixture();
  const json = { ...PURCHASE, purchaseDate: "2027-01-30" };

  await expectProblem(
    await sendAnnotation(await portal.signInAs("technician"), id, "outcomes", json),
    403,
    "forbidden",
  );
});

test("clears the amount and the purchase date when a purchase is voided", async () => {
  const { owner, id } = await createOutcomeFixture();
  await postOutcome(owner, id, PURCHASE);

  await postOutcome(owner, id, { kind: "voided", reason: " Wrong record " });

  expect(await getEvaluation(owner, id)).toMatchObject({
    outcome: "voided",
    voidReason: "Wrong record",
    amountPaid: null,
    purchaseDate: null,
  });
});

test.for([IN_PROGRESS, CANCELLED])("refuses a purchase for status $status", async (status) => {
  const { owner, id } = await createOutcomeFixture(status);

  await expectProblem(await sendAnnotation(owner, id, "outcomes", PURCHASE), 409, "outcome_conflict");
});

test("accepts the device's next revision of a voided session and keeps the outcome", async () => {
  const { owner, id, device, document } = await createOutcomeFixture(IN_PROGRESS);
  await postOutcome(owner, id, { kind: "voided", reason: "Abandoned" });

  await device.putSession({ ...document, ...CANCELLED, revision: 2 });

  expect(await getEvaluation(owner, id)).toMatchObject({ status: "cancelled", outcome: "voided" });
});

test.for<[string, object]>([
  ["amountPaid", { kind: "purchased" }],
  ["amountPaid", { ...PURCHASE, amountPaid: -1 }],
  ["amountPaid", { ...PURCHASE, amountPaid: 10_000_001 }],
  ["purchaseDate", { ...PURCHASE, purchaseDate: "2027-01-30" }],
  ["purchaseDate", { ...PURCHASE, purchaseDate: "2027-02-01" }],
  ["reason", { kind: "voided", reason: "  " }],
])("names %s as invalid in %o", async ([field, json]) => {
  const { owner, id } = await createOutcomeFixture();

  await expectProblem(await sendAnnotation(owner, id, "outcomes", json), 400, "validation_failed", field);
});
