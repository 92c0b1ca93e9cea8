import { describe, expect, test } from "vitest";
import {
  buildSteps,
  CANCELLED,
  copyEvaluation,
  createPortalWithOwner,
  createTestEvaluation,
  postOutcome,
  postSerialCorrection,
} from "../../../test/support/evaluations.ts";
import { getOverview, readExport, requestExport } from "../../../test/support/reports.ts";
import { EXPORT_FORMATS } from "../../domain/exportFormats.ts";
import { createStore } from "../organizations/service.ts";

const FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "＝1+1", "\t=1+1", "\r=1+1", "\n=1+1", " =1+1"];

/** Returns "YYYY-MM-DD hh:mm:ss" for a date cell of either format. The XLSX parser can be a millisecond off. */
function formatDateCell(cell: unknown) {
  if (!(cell instanceof Date)) return cell;
  return new Date(Math.round(cell.getTime() / 1000) * 1000).toLocaleString("sv-SE", { timeZone: "UTC" });
}

describe.for(EXPORT_FORMATS)("%s", (format) => {
  test.for([
    { currency: "USD", exponent: 2 },
    { currency: "BHD", exponent: 3 },
    { currency: "JPY", exponent: 0 },
  ])("agrees with Overview in $currency across a daylight-saving change", async ({ currency, exponent }) => {
    const { portal, owner } = await createPortalWithOwner();
    const store = { name: "Export Store", currency, timeZone: "America/Chicago" };
    const storeId = await createStore(portal.database, portal.organizationId, store, new Date());
    const purchases = {
      "2027-03-14T05:59:59Z": 1,
      "2027-03-14T06:00:00Z": 45_125,
      "2027-03-14T08:00:00Z": 1999,
      "2027-03-15T04:59:59.900Z": 9_999_999,
      "2027-03-15T05:00:00Z": 7,
    };
    for (const [time, amountPaid] of Object.entries(purchases)) {
      const { id } = await createTestEvaluation(portal, {}, { storeId, time });
      await postOutcome(owner, id, { kind: "purchased", amountPaid });
    }
    const overview = await getOverview(owner, { storeId, from: "2027-03-14", to: "2027-03-14" });

    expect(overview.amountPaid).toBe(10_047_123);
    for (const { count, filter } of [overview.purchases, overview.evaluations]) {
      const rows = await readExport(owner, format, filter);
      const amounts = rows.map((row) => Number(`${String(row["Amount paid"])}e${exponent}`));
      expect(rows).toHaveLength(count);
      expect(amounts.reduce((sum, amount) => sum + amount)).toBe(overview.amountPaid);
      expect(rows.map((row) => formatDateCell(row["Evaluation date"]))).toEqual([
        "2027-03-14 23:59:59",
        "2027-03-14 03:00:00",
        "2027-03-14 00:00:00",
      ]);
    }
  });

  test("keeps identifiers digit for digit and notes character for character", async () => {
    const { portal, owner } = await createPortalWithOwner();
    const steps = buildSteps({
      display: { note: "Трещина 屏幕划痕 <b>&" },
      audio: { result: "na", note: ' a, "b";\n📱 ' },
    });
    await createTestEvaluation(portal, { customerRef: "000417", steps });

    expect(await readExport(owner, format)).toMatchObject([
      {
        "Record no.": "1",
        "IMEI or serial": "004400001234564",
        Reference: "000417",
        "Display note": "Трещина 屏幕划痕 <b>&",
        Audio: "Not applicable",
        "Audio note": ' a, "b";\n📱 ',
      },
    ]);
  });

  test("names a failed sub-result under Pass", async () => {
    const { portal, owner } = await createPortalWithOwner();
    const steps = buildSteps({
      audio: { subResults: { speaker: "pass", earpiece: "fail" } },
      buttons: { subResults: { volumeDown: "fail" } },
    });
    await createTestEvaluation(portal, { steps });

    expect(await readExport(owner, format)).toMatchObject([
      {
        Audio: "Pass",
        "Audio details": "Fail: Earpiece · Pass: Speaker · Not checked: Microphone",
        "Buttons details": expect.stringMatching(/^Fails: Volume down · /),
      },
    ]);
  });

  test("gives each store's rows that store's currency and time zone", async () => {
    const { portal, owner } = await createPortalWithOwner();
    const store = { name: "Manama", currency: "BHD", timeZone: "Asia/Bahrain" };
    const bahrainStoreId = await createStore(portal.database, portal.organizationId, store, new Date());
    portal.clock.setTime("2027-02-01T00:30:00Z");
    for (const storeId of [bahrainStoreId, portal.storeId]) {
      const { id } = await createTestEvaluation(portal, {}, { storeId });
      await postOutcome(owner, id, { kind: "purchased", amountPaid: 45_125 });
    }

    const rows = await readExport(owner, format);

    expect(
      rows.map((row) => [row.Currency, Number(row["Amount paid"]), formatDateCell(row["Evaluation date"])]),
    ).toEqual([
      ["USD", 451.25, "2027-01-31 18:30:00"],
      ["BHD", 45.125, "2027-02-01 03:30:00"],
    ]);
  });

  test("lists a corrected purchase once and omits a voided one by purchase date", async () => {
    const { portal, owner } = await createPortalWithOwner();
    const [corrected, voided] = [await createTestEvaluation(portal), await createTestEvaluation(portal)];
    for (const { id } of [corrected, voided]) await postOutcome(owner, id, { kind: "purchased", amountPaid: 1000 });
    await postOutcome(owner, corrected.id, { kind: "purchased", amountPaid: 1250 });
    await postOutcome(owner, voided.id, { kind: "voided", reason: "Duplicate" });

    const rows = await readExport(owner, format, { dateBasis: "purchase" });

    expect(rows.map((row) => [row["Record ID"], Number(row["Amount paid"])])).toEqual([[corrected.id, 12.5]]);
  });

  test("shows the corrected serial", async () => {
    const { portal, owner } = await createPortalWithOwner();
    await postSerialCorrection(owner, (await createTestEvaluation(portal)).id, "004400001234572");

    expect(await readExport(owner, format)).toMatchObject([{ "IMEI or serial": "004400001234572" }]);
  });

  test("shows the reasons of a cancelled and voided session instead of its draft offer", async () => {
    const { portal, owner } = await createPortalWithOwner();
    const { id } = await createTestEvaluation(portal, CANCELLED);
    await postOutcome(owner, id, { kind: "voided", reason: "Duplicate" });

    const [row] = await readExport(owner, format);

    expect(row).toMatchObject({ "Cancel reason": "Customer left", "Void reason": "Duplicate" });
    expect(row?.Offer).toBeFalsy();
  });

  test("has each row once when rows with equal times span several batches", async () => {
    const { portal, owner } = await createPortalWithOwner();
    await copyEvaluation(portal, (await createTestEvaluation(portal)).id, 598);
    await createTestEvaluation(portal, {}, { storeId: portal.otherStoreId });

    const ids = (await readExport(owner, format)).map((row) => row["Record ID"]);

    expect([ids.length, new Set(ids).size]).toEqual([600, 600]);
  });

  test("is a valid file when nothing matches", async () => {
    const { owner } = await createPortalWithOwner();

    expect(await readExport(owner, format)).toEqual([]);
  });

  test("writes formulas as text", async () => {
    const { portal, owner } = await createPortalWithOwner();
    for (const note of FORMULAS) await createTestEvaluation(portal, { steps: buildSteps({ display: { note } }) });

    const notes = (await readExport(owner, format)).map((row) => row["Display note"]).reverse();

    expect(notes).toEqual(FORMULAS.map((formula) => (format === "csv" ? `'${formula}` : formula)));
  });
});

test("XLSX has numbers for amounts and dates for dates", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const { id } = await createTestEvaluation(portal, {}, { time: "2027-02-01T00:30:00Z" });
  await postOutcome(owner, id, { kind: "purchased", amountPaid: 0 });

  expect(await readExport(owner, "xlsx")).toMatchObject([
    { Offer: 120, "Amount paid": 0, "Evaluation date": expect.any(Date), "Purchase date": new Date("2027-01-31") },
  ]);
});

test("XLSX keeps characters that XML forbids or normalizes, and text that resembles their escape", async () => {
  const { portal, owner } = await createPortalWithOwner();
  const note = "a\0\u001Db\uFFFF\r\n_x0041_ _x0041\u001D";
  await createTestEvaluation(portal, { steps: buildSteps({ display: { note } }) });

  expect(await readExport(owner, "xlsx")).toMatchObject([{ "Display note": note }]);
});

test("CSV starts with a UTF-8 byte order mark", async () => {
  const { owner } = await createPortalWithOwner();

  const bytes = await (await requestExport(owner, "csv")).arrayBuffer();

  expect([...new Uint8Array(bytes, 0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
