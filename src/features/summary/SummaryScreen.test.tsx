import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getAnnouncements } from "../../../test/announcements";
import { chooseOption, enterText, pressButton, renderApp } from "../../../test/renderApp";
import { createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices, type TestPhoneOptions, type TestServices } from "../../../test/testPhone";

async function createRecordedSession(options: TestPhoneOptions & { hasPhotos?: boolean } = {}) {
  const services = await createTestServices(options);
  services.device.networkMonitor.setConnected(false);
  const sessionId = await createOpenSession(services, { passedStepCount: 8, hasPhotos: options.hasPhotos });
  return { ...services, sessionId, readSession: () => services.sessionService.findSession(sessionId) };
}

async function openSummary<Services extends TestServices>(services: Services) {
  await renderApp(services);
  await pressButton("Resume");
  await screen.findByLabelText("Offer");
  return services;
}

async function completeWithOffer(offerText: string) {
  await chooseOption("Grade B");
  await enterText("Offer", offerText);
  await pressButton("Complete");
}

afterEach(() => jest.useRealTimers());

test("preselects no grade or condition", async () => {
  await openSummary(await createRecordedSession());

  expect(screen.queryAllByRole("radio", { checked: true })).toEqual([]);
});

test("disables Complete without a grade, and says why", async () => {
  await openSummary(await createRecordedSession());

  await enterText("Offer", "120.00");

  expect(screen.getByRole("button", { name: "Complete" })).toBeDisabled();
  expect(screen.getByText("Choose a grade to finish.")).toBeOnTheScreen();
});

test("completes with grade B and 120.00", async () => {
  const { readSession } = await openSummary(await createRecordedSession());

  await completeWithOffer("120.00");

  await screen.findByRole("heading", { name: "Completed" });
  expect(await readSession()).toMatchObject({ status: "completed", grade: "B", offerAmount: 12_000 });
});

test("does not announce a completed record as saved because its previous revision was synced", async () => {
  const services = await createRecordedSession();
  await services.sessionService.saveGrade(services.sessionId, "B");
  services.device.networkMonitor.setConnected(true);
  await services.syncEngine.syncNow();
  await openSummary(services);
  services.syncApi.setFault({ status: 500 }, "putSession");
  await enterText("Offer", "120");

  await pressButton("Complete");

  await screen.findByText("Don’t erase or hand back this device yet");
  expect(getAnnouncements()).not.toContainEqual(expect.stringContaining("Record saved"));
});

test("ignores the second tap of a double tap on the previous screen's Save", async () => {
  const services = await createRecordedSession();
  await services.sessionService.saveGrade(services.sessionId, "B");
  await services.sessionService.saveDraft(services.sessionId, { offerText: "120" });
  jest.useFakeTimers();
  await openSummary(services);
  await pressButton("Edit device details");
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  await fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await fireEvent.press(await screen.findByRole("button", { name: "Complete" }));

  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect((await services.readSession()).status).toBe("in_progress");
});

test.each([
  ["1,250", /thousands or decimals/],
  ["-5", /can’t be negative/],
  ["100000.01", /The most you can offer is \$100,000\.00/],
  ["1.2345", /USD has at most 2 decimals/],
  ["ten", /such as 1250\.00/],
])("refuses the offer %j with its reason", async (offerText, expectedMessage) => {
  await openSummary(await createRecordedSession());

  await enterText("Offer", offerText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("keeps the grade and the typed offer across a relaunch", async () => {
  const services = await openSummary(await createRecordedSession({ store: { currency: "EUR" } }));
  await enterText("Offer", "84,50");
  await chooseOption("Grade C");
  await screen.findByRole("radio", { name: "Grade C", checked: true });
  await screen.unmount();

  await openSummary(services);

  expect(screen.getByLabelText("Offer")).toHaveDisplayValue("84,50");
  expect(screen.getByText(/^Grade C · €84\.50/)).toBeOnTheScreen();
});

test("names a failed sub-result of a step that passed", async () => {
  const services = await createRecordedSession();
  await services.sessionService.saveSubResult(services.sessionId, "audio", "earpiece", "fail");

  await openSummary(services);

  expect(screen.getByText("Fail: Earpiece")).toBeOnTheScreen();
});

test("saves a condition check", async () => {
  const { readSession } = await openSummary(await createRecordedSession());

  await chooseOption("On");

  await screen.findByRole("radio", { name: "On", checked: true });
  expect((await readSession()).conditionChecks).toEqual({ activationLock: "fail" });
});

test("clears a condition check on a second tap", async () => {
  const services = await createRecordedSession();
  await services.sessionService.saveConditionCheck(services.sessionId, "activationLock", "fail");
  await openSummary(services);

  await chooseOption("On");

  await waitFor(async () => expect((await services.readSession()).conditionChecks).toEqual({}));
});

test("offers a retake instead of completing when a photo file is gone", async () => {
  const { device, readSession } = await openSummary(await createRecordedSession({ hasPhotos: true }));
  device.photoStorage.photos.clear();

  await completeWithOffer("120");
  await pressButton("OK");

  expect(await screen.findByRole("button", { name: "Retake photo" })).toBeOnTheScreen();
  expect((await readSession()).status).toBe("in_progress");
});

test("shows a failed save of the offer beside its field", async () => {
  const { connection } = await openSummary(await createRecordedSession());
  connection.setWriteError(new Error("database or disk is full"));

  await enterText("Offer", "120");

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

describe("Cancel session", () => {
  test("needs a reason", async () => {
    await openSummary(await createRecordedSession());
    await pressButton("Cancel session");
    await screen.findByLabelText("Reason");

    await pressButton("Cancel session");

    expect(await screen.findByText("Enter a reason")).toBeOnTheScreen();
  });

  test("stores a suggested reason", async () => {
    const { readSession } = await openSummary(await createRecordedSession());
    await pressButton("Cancel session");

    await pressButton("Device is locked");
    await pressButton("Cancel session");

    await screen.findByRole("heading", { name: "Cancelled" });
    expect(await readSession()).toMatchObject({ status: "cancelled", cancelReason: "Device is locked" });
  });
});
