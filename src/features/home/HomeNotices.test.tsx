import { act, screen } from "@testing-library/react-native";
import { enterText, pressButton, renderApp } from "../../../test/renderApp";
import { createCompletedSession, createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices, revokePairing } from "../../../test/testPhone";

const REVOKED_TEXT = "Device unpaired by store – re-pair to sync";
const SERVER_ERROR = { status: 500, problemCode: "internal_error" };
const SERVER_ERROR_TEXT = "The store’s server had a problem.";

async function createServicesWithPendingSession() {
  const services = await createTestServices();
  await services.backgroundTasks.stopTasks();
  await createCompletedSession(services, { deviceLabel: "Galaxy S24", hasPhotos: true });
  return services;
}

async function launchWithFailedSession() {
  const services = await createServicesWithPendingSession();
  services.syncApi.setFault(SERVER_ERROR, "putSession");
  await renderApp(services);
  await screen.findByText(SERVER_ERROR_TEXT);
  return services;
}

test("warns about an unsynced record while offline", async () => {
  const services = await createServicesWithPendingSession();
  services.device.networkMonitor.setConnected(false);

  await renderApp(services);

  expect(await screen.findByText("Don’t erase or hand back this device yet.")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 Unsynced")).toBeOnTheScreen();
});

test("shows which photo is uploading", async () => {
  const services = await createServicesWithPendingSession();
  services.syncApi.setFault({ delayMs: 60_000 }, "uploadPhoto");

  await renderApp(services);

  expect(await screen.findByText("Uploading photo 1 of 2…")).toBeOnTheScreen();
});

test("shows the next retry of a failed record", async () => {
  await launchWithFailedSession();

  expect(screen.getByText(/^Next try at \d+:\d\d:\d\d/)).toBeOnTheScreen();
});

test("Sync now uploads a failed record before its retry is due", async () => {
  const { syncApi } = await launchWithFailedSession();
  syncApi.setFault(null);

  await pressButton("Sync now");

  expect(await screen.findByText("The store has every record")).toBeOnTheScreen();
});

test("pull to refresh uploads a failed record", async () => {
  const { syncApi } = await launchWithFailedSession();
  syncApi.setFault(null);
  const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);

  await act(() => scrollView.props.refreshControl.props.onRefresh());

  expect(await screen.findByLabelText("0 Unsynced")).toBeOnTheScreen();
});

test("Sync now explains that there is no connection", async () => {
  const services = await createServicesWithPendingSession();
  services.device.networkMonitor.setConnected(false);
  await renderApp(services);
  await screen.findByText("Galaxy S24");

  await pressButton("Sync now");

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
});

describe("after a revocation", () => {
  async function launchRevokedApp() {
    const services = await createServicesWithPendingSession();
    services.server.revokePairings(services.store.storeId);
    await renderApp(services);
    await screen.findByText("Galaxy S24");
    await screen.findByText(REVOKED_TEXT);
    return services;
  }

  async function renewPairing(code: string) {
    await pressButton("Re-pair");
    await enterText("Pairing code", code);
    await pressButton("Pair device");
  }

  test("New evaluation is disabled", async () => {
    await launchRevokedApp();

    expect(screen.getByRole("button", { name: "New evaluation" })).toBeDisabled();
  });

  test("a record no longer shows its earlier connection error", async () => {
    const services = await createTestServices();
    services.syncApi.setFault("lost_request", "putSession");
    await createCompletedSession(services);
    await services.syncEngine.syncNow();
    services.syncApi.setFault(null);
    await revokePairing(services);

    await renderApp(services);

    await screen.findByText("Uploads after re-pairing");
    expect(screen.queryByText(/Check the connection/)).toBeNull();
  });

  test("pairing with the same store uploads the kept record", async () => {
    const { server, store } = await launchRevokedApp();

    await renewPairing(server.issueCode(store));

    await screen.findByText("The store has every record");
    expect(server.listStoredSessions(store.storeId)).toMatchObject([
      { deviceLabel: "Galaxy S24", missingPhotoIds: [] },
    ]);
  });

  test("pairing with another store counts the kept record and hides it", async () => {
    const { server } = await launchRevokedApp();

    await renewPairing(server.issueCode(server.createStore({ storeName: "Lakeside" })));

    await screen.findByText("No evaluations yet");
    expect(await screen.findByText("1 evaluation from an earlier pairing isn’t uploaded")).toBeOnTheScreen();
    expect(screen.getByLabelText("1 Unsynced")).toBeOnTheScreen();
  });

  test("Remove store data is not offered while a record is unsynced", async () => {
    await launchRevokedApp();

    expect(screen.queryByRole("button", { name: "Remove store data" })).toBeNull();
  });

  test("Remove store data unpairs a customer's device with nothing unsynced", async () => {
    const services = await createTestServices();
    await revokePairing(services);
    await renderApp(services);

    await pressButton("Remove store data");
    await pressButton("Remove");

    expect(await screen.findByText("Store data removed")).toBeOnTheScreen();
  });

  test("an open session can still be resumed", async () => {
    const services = await createTestServices();
    await createOpenSession(services);
    await revokePairing(services);
    await renderApp(services);

    await pressButton("Resume");

    expect(await screen.findByRole("heading", { name: "Display" })).toBeOnTheScreen();
  });
});
