import { screen } from "@testing-library/react-native";
import { chooseOption, pressButton, renderApp } from "../../../test/renderApp";
import { createCompletedSession, createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices, type TestServices } from "../../../test/testPhone";

async function openMenu(services: TestServices) {
  await renderApp(services);
  await pressButton("Menu");
}

async function startUnpairingWithUnsyncedSession() {
  const services = await createTestServices();
  services.syncApi.setFault({ status: 500 }, "putSession");
  const sessionId = await createCompletedSession(services);
  await openMenu(services);
  await pressButton("Unpair");
  await screen.findByText("1 evaluation will be lost");
  return { ...services, sessionId };
}

test("shows the pairing kind and the app version", async () => {
  await openMenu(await createTestServices({ pairingKind: "store_unit" }));

  expect(await screen.findByText("Store test unit")).toBeOnTheScreen();
  expect(screen.getByText("1.0.0")).toBeOnTheScreen();
});

test("switches the language", async () => {
  await openMenu(await createTestServices());

  await chooseOption("Tiếng Việt");

  expect(await screen.findByRole("button", { name: "Hủy ghép nối" })).toBeOnTheScreen();
});

test("unpairing a customer's device ends on the account reminder", async () => {
  await openMenu(await createTestServices());

  await pressButton("Unpair");
  await pressButton("Remove");

  expect(await screen.findByText(/Have the customer sign out/)).toBeOnTheScreen();
});

test("refuses to unpair while a session is open", async () => {
  const services = await createTestServices();
  await createOpenSession(services);
  await renderApp(services);
  await pressButton("Not now");
  await pressButton("Menu");

  await pressButton("Unpair");

  expect(await screen.findByText(/An evaluation is still open/)).toBeOnTheScreen();
});

test("refuses to unpair while offline", async () => {
  const services = await createTestServices();
  services.device.networkMonitor.setConnected(false);
  await openMenu(services);

  await pressButton("Unpair");

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
});

test("keeps an unsynced record when its loss is not confirmed", async () => {
  const { sessionId, sessionService } = await startUnpairingWithUnsyncedSession();

  await pressButton("Cancel");

  await screen.findByRole("button", { name: "Unpair", disabled: false });
  expect(await sessionService.findSession(sessionId)).not.toBeNull();
});

test("deletes an unsynced record once its loss is confirmed", async () => {
  const { sessionId, sessionService } = await startUnpairingWithUnsyncedSession();

  await pressButton("Delete and unpair");

  await screen.findByText("Store data removed");
  expect(await sessionService.findSession(sessionId)).toBeNull();
});

describe("when a file cannot be deleted", () => {
  async function unpairWithUndeletablePhotos() {
    const services = await createTestServices();
    await createCompletedSession(services, { hasPhotos: true });
    await services.syncEngine.syncNow();
    services.device.photoStorage.setFault("deletePhoto", new Error("EACCES"));
    await openMenu(services);
    await pressButton("Unpair");
    await pressButton("Remove");
    await screen.findByRole("button", { name: "Try again" });
    return services.device.photoStorage;
  }

  test("says that store data is left", async () => {
    await unpairWithUndeletablePhotos();

    expect(await screen.findByText("Some store data is left")).toBeOnTheScreen();
  });

  test("a retry deletes it", async () => {
    const photoStorage = await unpairWithUndeletablePhotos();
    photoStorage.setFault("deletePhoto", null);

    await pressButton("Try again");

    await screen.findByText("Store data removed");
    expect(photoStorage.photos.size).toBe(0);
  });
});
