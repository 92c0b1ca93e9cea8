import { act, screen, waitFor } from "@testing-library/react-native";
import { clearAnnouncements, getAnnouncements } from "../../../test/announcements";
import { pressButton, renderApp } from "../../../test/renderApp";
import { createCompletedSession, createOpenSession } from "../../../test/sessionBuilders";
import {
  createPhoneWithPendingSession,
  createPhoneWithSyncedSession,
  openSessionDetail,
} from "../../../test/sessionDetailSetup";
import { createTestServices, type TestServices } from "../../../test/testPhone";

const WARNING_TITLE = "Don’t erase or hand back this device yet";
const SAVED_TITLE = "Record saved as No. 1";
const ERASE_PERMISSION_PATTERN = /safe|(can|may|ready to|ok to) (now )?(be )?erase/i;

function connectPhone({ device }: TestServices) {
  return act(() => device.networkMonitor.setConnected(true));
}

async function createRevokedPhoneWithPendingSession() {
  const phone = await createPhoneWithPendingSession();
  phone.server.revokePairings(phone.store.storeId);
  phone.device.networkMonitor.setConnected(true);
  await phone.syncEngine.syncNow();
  return phone;
}

async function expectUnpairingBlocked() {
  expect(await screen.findByText(WARNING_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Remove store data" })).not.toBeOnTheScreen();
}

async function openFailedSession() {
  const phone = await createPhoneWithPendingSession();
  phone.syncApi.setFault({ status: 500, problemCode: "internal_error" }, "putSession");
  await openSessionDetail(phone);
  await connectPhone(phone);
  await screen.findByText("The store’s server had a problem.");
  return phone;
}

describe("before the server has every record", () => {
  test("warns that a record is pending while offline", async () => {
    await openSessionDetail(await createPhoneWithPendingSession());

    await expectUnpairingBlocked();
    expect(screen.getByText(/Connect to Wi-Fi and it uploads by itself/)).toBeOnTheScreen();
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  test("warns about a pending record while the other records cannot be counted", async () => {
    const phone = await createPhoneWithPendingSession();
    await renderApp(phone);
    await screen.findByRole("button", { name: /Pixel 8/ });
    const { executeStatement } = phone.connection;
    phone.connection.executeStatement = (sql, parameters) =>
      sql.includes("count(") ? Promise.reject(new Error("disk I/O error")) : executeStatement(sql, parameters);

    await pressButton(/Pixel 8/);

    await screen.findByRole("heading", { name: "Completed" });
    expect(screen.getByText(/Connect to Wi-Fi and it uploads by itself/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sync now" })).toBeEnabled();
  });

  test("shows the progress of an upload", async () => {
    const phone = await createPhoneWithPendingSession();
    phone.syncApi.setFault({ delayMs: 600_000 }, "uploadPhoto");
    await openSessionDetail(phone);

    await connectPhone(phone);

    expect(await screen.findByText("Uploading photo 1 of 2…")).toBeOnTheScreen();
    expect(screen.getByText(/Keep the app open while it uploads/)).toBeOnTheScreen();
    await expectUnpairingBlocked();
  });

  test("shows the reason of a failure and the time of the next retry", async () => {
    await openFailedSession();

    expect(await screen.findByText(/^Next try at \d+:\d\d:\d\d\s[AP]M$/)).toBeOnTheScreen();
    expect(screen.getByText(/The reason is below/)).toBeOnTheScreen();
    await expectUnpairingBlocked();
  });

  test("uploads a failed record on Sync now", async () => {
    const phone = await openFailedSession();
    phone.syncApi.setFault(null);

    await pressButton("Sync now");

    expect(await screen.findByText(SAVED_TITLE)).toBeOnTheScreen();
  });

  test("explains why Sync now fails while offline", async () => {
    await openSessionDetail(await createPhoneWithPendingSession());

    await pressButton("Sync now");

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  });

  test("says what to do about a photo that went missing before its upload", async () => {
    const phone = await createPhoneWithPendingSession();
    phone.device.photoStorage.photos.clear();
    await openSessionDetail(phone);

    await connectPhone(phone);

    expect(await screen.findByText("A photo went missing before it was uploaded.")).toBeOnTheScreen();
    expect(screen.getByText(/Ask a manager to remove that photo/)).toBeOnTheScreen();
    await expectUnpairingBlocked();
  });

  test("warns on a synced record while another one is unsynced", async () => {
    const phone = await createPhoneWithSyncedSession();
    phone.device.networkMonitor.setConnected(false);
    await createCompletedSession(phone, { deviceLabel: "Galaxy S24" });

    await openSessionDetail(phone);

    await expectUnpairingBlocked();
    expect(screen.getByText(/another one on this device isn’t uploaded\.$/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sync now" })).toBeEnabled();
  });

  test("says how to upload an unsynced record of an earlier pairing", async () => {
    const phone = await createRevokedPhoneWithPendingSession();
    const code = phone.server.issueCode(phone.server.createStore());
    await phone.pairingService.pairDevice({ code, technicianName: "Technician 08" });
    await createCompletedSession(phone);
    await phone.syncEngine.syncNow();

    await openSessionDetail(phone);

    await expectUnpairingBlocked();
    expect(screen.getByText(/re-pair with the earlier store/)).toBeOnTheScreen();
  });

  test("offers Re-pair instead of Sync now after a revocation", async () => {
    const phone = await createRevokedPhoneWithPendingSession();

    await openSessionDetail(phone);

    expect(await screen.findByText("1 evaluation isn’t uploaded. Don’t erase this device.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Re-pair" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: /Sync now|Remove store data/ })).not.toBeOnTheScreen();
  });

  test("keeps the screen awake until the upload ends", async () => {
    const phone = await createPhoneWithPendingSession();
    await openSessionDetail(phone);
    await waitFor(() => expect(phone.device.keepAwake.getLockCount()).toBeGreaterThan(0));

    await connectPhone(phone);

    await waitFor(() => expect(phone.device.keepAwake.getLockCount()).toBe(0));
  });
});

describe("once the server has every record", () => {
  test("replaces the warning with the record number", async () => {
    const phone = await createPhoneWithPendingSession();
    await openSessionDetail(phone);

    await connectPhone(phone);

    expect(await screen.findByText(SAVED_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/nothing is left to upload/)).toBeOnTheScreen();
    expect(screen.getByText("Synced")).toBeOnTheScreen();
    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });

  test("announces the record number, and no stale or covered notice", async () => {
    const phone = await createPhoneWithPendingSession();
    await openSessionDetail(phone);
    clearAnnouncements();

    await connectPhone(phone);

    await waitFor(() => expect(getAnnouncements().at(-1)).toContain(SAVED_TITLE));
    await screen.findByText("The store has every record", { includeHiddenElements: true });
    expect(getAnnouncements()).not.toContainEqual(expect.stringMatching(/another one|every record/));
  });

  test("removes the store's data and ends on the reminder to sign out", async () => {
    const phone = await createPhoneWithSyncedSession();
    await openSessionDetail(phone);

    await pressButton("Remove store data");
    await pressButton("Remove");

    expect(await screen.findByText("Store data removed")).toBeOnTheScreen();
    expect(screen.getByText(/Have the customer sign out/)).toBeOnTheScreen();
    expect(await phone.sessionService.findSession(phone.sessionId)).toBeNull();
    expect(phone.device.photoStorage.photos.size).toBe(0);
  });

  test("keeps the record when the removal is not confirmed", async () => {
    const phone = await createPhoneWithSyncedSession();
    await openSessionDetail(phone);

    await pressButton("Remove store data");
    await pressButton("Cancel");

    expect(await screen.findByRole("button", { name: "Remove store data", disabled: false })).toBeOnTheScreen();
    expect(await phone.sessionService.findSession(phone.sessionId)).not.toBeNull();
  });

  test("never calls the phone safe to erase", async () => {
    await openSessionDetail(await createPhoneWithSyncedSession());

    for (const buttonName of ["Remove store data", "Remove", "Done"]) {
      await screen.findByRole("button", { name: buttonName });
      expect(screen.queryAllByText(ERASE_PERMISSION_PATTERN)).toHaveLength(0);
      await pressButton(buttonName);
    }
  });

  test("offers the removal after a cancelled session too", async () => {
    const phone = await createTestServices();
    await phone.sessionService.cancelSession(await createOpenSession(phone), "Customer left");

    await openSessionDetail(phone);

    expect(await screen.findByText(SAVED_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Remove store data" })).toBeEnabled();
  });
});

describe("on a store unit", () => {
  test("offers Sync now without the warning", async () => {
    await openSessionDetail(await createPhoneWithPendingSession({ pairingKind: "store_unit" }));

    expect(await screen.findByRole("button", { name: "Sync now" })).toBeEnabled();
    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });

  test("does not offer to remove the store's data", async () => {
    await openSessionDetail(await createPhoneWithSyncedSession({ pairingKind: "store_unit" }));

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
    expect(screen.queryAllByText(/Remove store data/)).toHaveLength(0);
  });
});
