import { STEP_KEYS } from "../../server/src/domain/session";
import { buildStep } from "../../server/test/support/documents";
import { clickButton } from "../support/portalActions";
import { signInAs } from "../support/portalPage";
import { uploadEvaluation } from "../support/uploadEvaluation";
import { test } from "./fixtures";
import { openOverlay, openPath } from "./portalNavigation";

const LONG_LABEL = "Samsung Galaxy Z Fold5 Thom Browne Edition 512 GB (dual SIM)";
const LONG_NOTE = "A green line runs down the left edge, and the lower half flickers when the hinge is half open.";

test("unfinished records, as a technician", async ({ page, request, store, captureState }) => {
  await signInAs(page, store, "technician");
  const unfinished = { grade: null, offerAmount: null, steps: [buildStep()] };
  const cancelledPath = await uploadEvaluation(request, store, {
    ...unfinished,
    status: "cancelled",
    cancelReason: "The customer left",
    evaluationTarget: "other_device",
  });
  const openRecordPath = await uploadEvaluation(request, store, {
    ...unfinished,
    status: "in_progress",
    completedAt: null,
  });
  await uploadEvaluation(request, store, { deviceLabel: LONG_LABEL, serial: null });

  await openPath(page, "counter");
  await captureState("counter-technician", { isScrolled: true });
  await page.goto(cancelledPath, { waitUntil: "networkidle" });
  await captureState("record-cancelled");
  await page.goto(openRecordPath, { waitUntil: "networkidle" });
  await captureState("record-in-progress");
});

test("a record with long texts and every addition", async ({ page, request, store, captureState }) => {
  await signInAs(page, store, "manager");
  await uploadEvaluation(request, store);
  const recordPath = await uploadEvaluation(request, store, {
    deviceLabel: LONG_LABEL,
    grade: "parts",
    customerRef: "WEB-2027-000184-RETURNING-CUSTOMER",
    steps: STEP_KEYS.map((stepKey) =>
      buildStep(stepKey === "display" ? { result: "fail", note: LONG_NOTE } : { stepKey }),
    ),
  });
  await page.goto(recordPath);

  await page.getByLabel("Add a comment").fill("The customer brings the box tomorrow.");
  await clickButton(page, "Save comment");
  await page.getByText("Include comments in the printed report").waitFor();
  await openOverlay(page, "Correct Second IMEI");
  await page.getByRole("textbox", { name: "Second IMEI" }).fill("004400001234560");
  await page.getByLabel("Reason").fill("Read from the SIM tray");
  await captureState("record-serial-dialog-warning");
  await clickButton(page, "Save correction");
  await openOverlay(page, "Record outcome");
  await clickButton(page, "Save outcome");
  await page.getByText("was marked as purchased").waitFor();
  await captureState("record-outcome-saved");

  await page.reload({ waitUntil: "networkidle" });
  await captureState("record-long-texts", { isScrolled: true });
  await openOverlay(page, "Change outcome");
  await page.getByRole("dialog").getByText("Voided").click();
  await captureState("record-reversal-dialog");
  await openPath(page, "evaluations");
  await captureState("evaluations-long-texts");
});
