import * as fc from "fast-check";
import { buildSampleReport, buildStep, CANCELLED_VALUES } from "../../../test/recordFixtures";
import { LANGUAGES } from "../i18n";

function extractText(reportHtml: string) {
  return reportHtml
    .slice(reportHtml.indexOf("<body>"))
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");
}

function buildReportText(...parameters: Parameters<typeof buildSampleReport>) {
  return extractText(buildSampleReport(...parameters));
}

function buildReportWithUserText(text: string) {
  return buildSampleReport(
    {
      deviceLabel: text,
      technicianName: text,
      customerRef: text,
      cancelReason: text,
      steps: [buildStep("display", { note: text })],
    },
    { storeName: text },
  );
}

test.each([
  ["the record number and store", "No. 1042 Harbor Street Buyback"],
  ["the model and grade", "iPhone 14 Pro 256 GB Grade B"],
  ["the result counts", "Passed: 6 · Failed: 1 · Not applicable: 1"],
  ["the offer", "Offer (USD) $320.00"],
  ["both serials", "IMEI or serial 004400001234564 Second IMEI 004400001234572"],
  ["the technician and reference", "Technician Technician 07 Reference T-20417"],
  ["the times in the store's zone", "Started Jan 31, 2027, 6:26 PM Completed Jan 31, 2027, 6:30 PM"],
  ["the name of the zone", "Time zone America/Chicago"],
  ["a note beside its readings", "Touch Fail Dead zone on the right edge 91 of 96 cells touched"],
  ["a failed sub-result under Pass", "Audio Pass Fail: Earpiece · Pass: Speaker, Microphone"],
  ["the condition checks", "Housing: Damaged Liquid damage: Not checked"],
  ["the disclaimer", "a technician’s observations and an offer. It is not a receipt"],
  ["the signature lines", "Technician’s signature Date Customer’s signature Date"],
])("contains %s", (_description, expectedText) => {
  expect(buildReportText()).toContain(expectedText);
});

test("has a row for each of the 8 results", () => {
  expect(buildReportText()).toMatch(
    /Display Pass .*Touch Fail .*Battery Pass .*Camera Pass .*Audio Pass .*Motion Pass .*Buttons Pass .*Connectivity Not applicable/,
  );
});

test("shows three decimals for BHD", () => {
  expect(buildReportText({ currency: "BHD", currencyExponent: 3, offerAmount: 45_125 })).toContain("BHD 45.125");
});

test("shows an offer of zero as an offer", () => {
  expect(buildReportText({ grade: "parts", offerAmount: 0 })).toMatch(/For parts .* Offer \(USD\) \$0\.00/);
});

test("keeps the characters of a note", () => {
  expect(buildReportWithUserText("Трещина 屏幕划痕 <b>&")).toContain('dir="auto">Трещина 屏幕划痕 &lt;b&gt;&amp;</p>');
});

test("does not interpret translation syntax in users' text", () => {
  const text = "$t(common.back) {{id}}";
  expect(buildReportWithUserText(text).replaceAll(text, "plain")).toBe(buildReportWithUserText("plain"));
});

test("has the same tags for any text in the users' fields", () => {
  const listTags = (text: string) => buildReportWithUserText(`x${text}`).match(/<[^>]*>/g);
  const fragment = fc.constantFrom("<", ">", "&", '"', "'", "</title>", "<script>", "<!--", " ", "a");
  const expectedTags = listTags("");
  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      expect(listTags(text)).toEqual(expectedTags);
    }),
  );
});

test("renders each non-blank line of a note as a paragraph", () => {
  const reportHtml = buildSampleReport({ steps: [buildStep("display", { note: "First\n\n\nSecond" })] });
  expect(reportHtml).toMatch(/>First<\/p><p[^>]*>Second<\/p>/);
});

test("fills only the touched cells of the touch map", () => {
  const reportHtml = buildSampleReport();
  expect(reportHtml.match(/<rect x=/g)).toHaveLength(96);
  expect(reportHtml.match(/<rect x=[^>]*fill="none"/g)).toHaveLength(5);
});

test("refers to no resource but the embedded photos", () => {
  const photoDataUris = { front: "data:image/jpeg;base64,AAAA", rear: "data:image/jpeg;base64,BBBB" };
  const references = buildSampleReport({}, { photoDataUris }).match(/(?<=src="|href="|url\((?!#))[^")]+/g);
  expect(references).toEqual(Object.values(photoDataUris));
});

test("says that a photo which could not be loaded was taken", () => {
  expect(buildReportText({}, { photoDataUris: {} })).toContain(
    "Photo taken, but not available for this copy Front camera",
  );
});

test("says when no photo was taken", () => {
  expect(buildReportText({ photos: [] })).toContain("No photo taken Front camera No photo taken Rear camera");
});

test("says when there is no record number yet", () => {
  expect(buildReportText({ recordNumber: null })).toContain("No record number yet");
});

test("says when no serial was recorded", () => {
  expect(buildReportText({ serial: null })).toContain("IMEI or serial Not recorded");
});

test("says that another device was used only when it was", () => {
  expect(buildReportText({ evaluationTarget: "other_device" })).toContain("Another device was used");
  expect(buildReportText({ evaluationTarget: "host_device" })).not.toMatch(/another device/i);
});

test("shows the reason of a cancelled session instead of its draft grade", () => {
  const reportText = buildReportText({ ...CANCELLED_VALUES, grade: "B" });
  expect(reportText).toContain("Cancelled No grade or offer Reason Customer left");
  expect(reportText).not.toContain("Grade B");
});

test("says that the report of a cancelled session is not an offer", () => {
  expect(buildReportText(CANCELLED_VALUES)).toContain("It is not an offer");
});

test("marks the steps that a cancelled session did not reach", () => {
  expect(buildReportText({ ...CANCELLED_VALUES, steps: [buildStep("display")] }).match(/No result/g)).toHaveLength(7);
});

test.each(LANGUAGES)("declares the language %s and leaves no translation key or placeholder", (language) => {
  const reportHtml = buildSampleReport({}, { language });
  expect(reportHtml).toContain(`<html lang="${language}">`);
  expect(extractText(reportHtml)).not.toMatch(/[a-z]\.[a-z]|{{|undefined|null/);
});
