import { expect, test } from "vitest";
import {
  CANCELLED,
  copyEvaluation,
  createPortalWithOwner,
  createTestEvaluation,
  listEvaluationIds,
  listEvaluations,
  postSerialCorrection,
} from "../../../test/support/evaluations.ts";

async function createSearchFixture() {
  const { portal, owner } = await createPortalWithOwner();
  await createTestEvaluation(portal, { deviceLabel: "Galaxy A55", serial: "356938035643809", customerRef: "B-7" });
  const { id } = await createTestEvaluation(portal, {
    ...CANCELLED,
    deviceLabel: "iPhone 14 Pro (Rosé)",
    serial: "004400001234564",
    secondarySerial: "004400001234572",
    customerRef: "T-000417",
  });
  return { owner, id };
}

test.for([
  ["the whole IMEI", "004400001234564"],
  ["the last 6 digits", "234564"],
  ["the last 4 digits", "4564"],
  ["an IMEI with hyphens", "00-440000-123456-4"],
  ["an IMEI with spaces and invisible characters", " \u202a00 440000 123456 4\u202c\n"],
  ["an IMEI pasted with its caption", "IMEI 2: 004400/00/123457/2"],
  ["full-width digits", "２３４５６４"],
  ["the first 14 digits", "00440000123456"],
  ["the second IMEI", "004400001234572"],
  ["the second IMEI's first 14 digits", "00440000123457"],
  ["the second IMEI's last digits", "4572"],
  ["the record number", "2"],
  ["the record number with its prefix", "No. 2"],
  ["the record number with a number sign", "#2"],
  ["words of the model in any order and case", "PRO  iphone"],
  ["the model without spaces or accents", "iphone14 rose"],
  ["the reference", "t-000417"],
  ["the reference's number", "000417"],
  ["the start of the reference", "T-00"],
])("finds a cancelled record by %s", async ([, search]) => {
  const { owner, id } = await createSearchFixture();

  expect(await listEvaluationIds(owner, { search })).toEqual([id]);
});

test.for(["564", "00001234", "%", "_", "\\", "45_4", "' OR 1=1 --", "📱"])("finds nothing for %s", async (search) => {
  const { owner } = await createSearchFixture();

  expect(await listEvaluationIds(owner, { search })).toEqual([]);
});

test.for(["%", "_", "\\"])("matches %s as text in a model and a reference", async (character) => {
  const { portal, owner } = await createPortalWithOwner();
  await createTestEvaluation(portal, { deviceLabel: "AxB", customerRef: "AxB" });
  const modelMatch = await createTestEvaluation(portal, { deviceLabel: `A${character}B` });
  const referenceMatch = await createTestEvaluation(portal, { customerRef: `A${character}B` });

  expect(await listEvaluationIds(owner, { search: `A${character}B` })).toEqual([referenceMatch.id, modelMatch.id]);
});

test("finds a serial with letters in lower case", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id } = await createTestEvaluation(portal, { serial: "ZX12AB34CD" });

  expect(await listEvaluationIds(owner, { search: "zx12 ab34cd" })).toEqual([id]);
});

test("finds an IMEI that was recorded without its check digit by the whole IMEI", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id } = await createTestEvaluation(portal, { serial: "00440000123456" });

  expect(await listEvaluationIds(owner, { search: "004400001234564" })).toEqual([id]);
});

test("finds a corrected record by the recorded and the corrected serial", async () => {
  const { owner, id } = await createSearchFixture();
  await postSerialCorrection(owner, id, "490154203237518");

  expect(await listEvaluationIds(owner, { search: "237518" })).toEqual([id]);
  expect(await listEvaluationIds(owner, { search: "234564" })).toEqual([id]);
});

test("covers all permitted stores and dates unless narrowed", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const older = await createTestEvaluation(portal, {}, { storeId: portal.otherStoreId, time: "2020-03-01T18:00:00Z" });
  const newer = await createTestEvaluation(portal, {}, { time: "2027-06-01T18:00:00Z" });
  const search = "234564";

  expect(await listEvaluationIds(owner, { search })).toEqual([newer.id, older.id]);
  expect(await listEvaluationIds(owner, { search, storeId: portal.storeId })).toEqual([newer.id]);
  expect(await listEvaluationIds(owner, { search, to: "2020-12-31" })).toEqual([older.id]);
});

test("pages through several matching models in list order", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const ids = [];
  for (let index = 0; index < 30; index++) {
    const deviceLabel = ["Pixel 8", "pixel 8", "Pixel 8 Pro"][index % 3];
    ids.unshift((await createTestEvaluation(portal, { deviceLabel })).id);
  }

  const firstPage = await listEvaluations(owner, { search: "pixel" });
  const secondPage = await listEvaluations(owner, { search: "pixel", cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids);
});

test("narrows a search for a model by store, date and filter", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const options = { storeId: portal.otherStoreId, time: "2020-03-01T18:00:00Z" };
  const older = await createTestEvaluation(portal, { deviceLabel: "Pixel 8", grade: "A" }, options);
  const newer = await createTestEvaluation(
    portal,
    { deviceLabel: "Pixel 8", grade: "C" },
    { time: "2027-06-01T18:00:00Z" },
  );
  const search = "pixel";

  expect(await listEvaluationIds(owner, { search, storeId: portal.storeId })).toEqual([newer.id]);
  expect(await listEvaluationIds(owner, { search, to: "2020-12-31" })).toEqual([older.id]);
  expect(await listEvaluationIds(owner, { search, grade: "A" })).toEqual([older.id]);
});

test("keeps every match of a search that matches more than 40 models", async () => {
  const { portal, owner } = await createPortalWithOwner();
  await createTestEvaluation(portal, { deviceLabel: "Moto G" });
  for (let index = 0; index < 41; index++) await createTestEvaluation(portal, { deviceLabel: `Pixel ${index}` });

  expect(await listEvaluations(owner, { search: "pixel" })).toMatchObject({ totalCount: 41 });
});

test("keeps every match of a search that matches more than 1,000 records", async () => {
  const { portal, owner } = await createPortalWithOwner();
  await copyEvaluation(portal, (await createTestEvaluation(portal, { deviceLabel: "Pixel 8" })).id, 1100);
  const referenceMatch = await createTestEvaluation(portal, { deviceLabel: "Moto G", customerRef: "Pixel trade" });
  await createTestEvaluation(portal, { deviceLabel: "Moto G" });

  const page = await owner.getJson("/evaluations?search=pixel&from=2000-01-01");

  expect(page.totalCount).toBe(1102);
  expect(page.items[0].id).toBe(referenceMatch.id);
});
