import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/renderApp";
import { createCompletedSession, createOpenSession } from "../../../test/sessionBuilders";
import {
  createPhoneWithPendingSession,
  createPhoneWithRemoteSession,
  createPhoneWithSyncedSession,
  openSessionDetail,
} from "../../../test/sessionDetailSetup";
import { createTestServices } from "../../../test/testPhone";

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60_000;

async function createPhoneAfterPhotoRetention() {
  const clockSpy = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() - EIGHT_DAYS_MS);
  const phone = await createPhoneWithSyncedSession();
  clockSpy.mockRestore();
  await phone.syncEngine.syncNow();
  await phone.photoService.deleteUnusedFiles();
  expect(phone.device.photoStorage.photos.size).toBe(0);
  return phone;
}

test("shows the device, grade, offer and 8 results of a completed session", async () => {
  const phone = await createTestServices();
  await createCompletedSession(phone, { serial: "004400001234564", customerRef: "000417" });

  await openSessionDetail(phone);

  expect(screen.getByRole("img", { name: "Grade B" })).toBeOnTheScreen();
  for (const text of ["Pixel 8", "004400001234564", "000417", "$120.00"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText("Pass")).toHaveLength(8);
});

test("has no control that edits the record", async () => {
  await openSessionDetail(await createPhoneWithSyncedSession());
  await screen.findByText("Remove store data");

  expect(screen.getAllByRole("button")).toEqual(
    ["Close", "Open photo: Front camera", "Open photo: Rear camera", "Share PDF", "Remove store data"].map((name) =>
      screen.getByRole("button", { name }),
    ),
  );
  expect(screen.queryAllByRole("radio")).toHaveLength(0);
  expect(screen.queryAllByDisplayValue(/.*/)).toHaveLength(0);
});

test("names a failed sub-result under a step that passed", async () => {
  const phone = await createTestServices();
  const sessionId = await createOpenSession(phone, { passedStepCount: 8 });
  await phone.sessionService.saveSubResult(sessionId, "audio", "earpiece", "fail");
  await phone.sessionService.saveGrade(sessionId, "C");
  await phone.sessionService.saveDraft(sessionId, { offerText: "80" });
  await phone.sessionService.completeSession(sessionId);

  await openSessionDetail(phone);

  expect(screen.getAllByText("Pass")).toHaveLength(8);
  expect(screen.getByText("Fail: Earpiece")).toBeOnTheScreen();
});

test("names the grade For parts, whose badge has no letter", async () => {
  const phone = await createTestServices();
  const sessionId = await createOpenSession(phone, { passedStepCount: 8 });
  await phone.sessionService.saveGrade(sessionId, "parts");
  await phone.sessionService.saveDraft(sessionId, { offerText: "15" });
  await phone.sessionService.completeSession(sessionId);

  await openSessionDetail(phone);

  expect(screen.getByText("For parts", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("shows a cancelled session with its reason and without its draft grade", async () => {
  const phone = await createTestServices();
  const sessionId = await createOpenSession(phone, { passedStepCount: 3 });
  await phone.sessionService.saveGrade(sessionId, "B");
  await phone.sessionService.cancelSession(sessionId, "Трещина 屏幕划痕 <b>& $t(common.back) {{label}}");

  await openSessionDetail(phone);

  expect(screen.getByRole("heading", { name: "Cancelled" })).toBeOnTheScreen();
  expect(screen.getByText("Трещина 屏幕划痕 <b>& $t(common.back) {{label}}")).toBeOnTheScreen();
  expect(screen.getAllByText("No result")).toHaveLength(5);
  expect(screen.queryByRole("img", { name: "Grade B" })).not.toBeOnTheScreen();
});

test("shows no result counts for a session without a result", async () => {
  const phone = await createTestServices();
  await phone.sessionService.cancelSession(await createOpenSession(phone), "Customer left");

  await openSessionDetail(phone);

  expect(screen.queryByText("Passed")).not.toBeOnTheScreen();
});

test("shows a record that only the server has, with its photos", async () => {
  await openSessionDetail(await createPhoneWithRemoteSession());

  expect(screen.getByText("From the store’s records")).toBeOnTheScreen();
  expect(screen.getByText("$120.00")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Open photo: Rear camera" })).toBeOnTheScreen();
});

describe("photos", () => {
  test("opens a photo's local file in the viewer", async () => {
    await openSessionDetail(await createPhoneWithSyncedSession());

    await pressButton("Open photo: Rear camera");

    const { props } = await screen.findByLabelText("Rear camera");
    expect(props.source).toMatchObject([{ uri: expect.stringMatching(/^file:/) }]);
  });

  test("returns to the record when the viewer is closed", async () => {
    await openSessionDetail(await createPhoneWithSyncedSession());
    await pressButton("Open photo: Front camera");
    await screen.findByText("Pinch or double-tap to zoom");

    await pressButton("Close");

    expect(await screen.findByRole("heading", { name: "Completed" })).toBeOnTheScreen();
  });

  test("loads a photo from the server after its retention ended", async () => {
    await openSessionDetail(await createPhoneAfterPhotoRetention());

    await pressButton("Open photo: Front camera");

    const { props } = await screen.findByLabelText("Front camera");
    expect(props.source).toMatchObject([{ uri: expect.stringMatching(/^data:image\/jpeg/) }]);
  });

  test("offers no retry for a photo whose file was lost before its upload, also offline", async () => {
    const phone = await createPhoneWithPendingSession();
    phone.device.photoStorage.photos.clear();

    await openSessionDetail(phone);

    expect(await screen.findByRole("img", { name: "Front camera: Photo lost or removed" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Front camera/ })).not.toBeOnTheScreen();
  });

  test("offers no retry for a photo that the server no longer has", async () => {
    const phone = await createPhoneWithRemoteSession();
    phone.syncApi.setFault({ status: 404, problemCode: "not_found" }, "downloadPhoto");

    await openSessionDetail(phone);

    expect(await screen.findByRole("img", { name: "Front camera: Photo lost or removed" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Front camera/ })).not.toBeOnTheScreen();
  });

  test.each([
    ["a server error", { status: 500, problemCode: "internal_error" }],
    ["a 404 that is not the server's", { status: 404 }],
  ])("repeats a download on a tap after %s", async (_description, fault) => {
    const phone = await createPhoneWithRemoteSession();
    phone.syncApi.setFault(fault, "downloadPhoto");
    await openSessionDetail(phone);
    await screen.findByRole("button", { name: "Front camera: Not loaded. Tap to retry." });
    phone.syncApi.setFault(null);

    await pressButton("Front camera: Not loaded. Tap to retry.");

    expect(await screen.findByRole("button", { name: "Open photo: Front camera" })).toBeOnTheScreen();
  });

  test("loads a photo that was unavailable offline when the connection returns", async () => {
    const phone = await createPhoneAfterPhotoRetention();
    phone.device.networkMonitor.setConnected(false);
    await openSessionDetail(phone);
    await screen.findByRole("button", { name: "Front camera: Not loaded. Tap to retry." });

    await act(() => phone.device.networkMonitor.setConnected(true));

    expect(await screen.findByRole("button", { name: "Open photo: Front camera" })).toBeOnTheScreen();
  });
});
