import { screen } from "@testing-library/react-native";
import { createNodeSqlConnection } from "./nodeSqlConnection";
import { pressButton, renderApp } from "./renderApp";
import { createCompletedSession } from "./sessionBuilders";
import { createTestServices, launchServices, type TestPhoneOptions, type TestServices } from "./testPhone";

/** Returns an offline phone with a completed "Pixel 8" session and its two photos, none of it uploaded. */
export async function createPhoneWithPendingSession(options?: TestPhoneOptions) {
  const services = await createTestServices(options);
  services.device.networkMonitor.setConnected(false);
  const sessionId = await createCompletedSession(services, { hasPhotos: true });
  return { ...services, sessionId };
}

export async function createPhoneWithSyncedSession(options?: TestPhoneOptions) {
  const phone = await createPhoneWithPendingSession(options);
  phone.device.networkMonitor.setConnected(true);
  await phone.syncEngine.syncNow();
  return phone;
}

/** Returns a reinstalled and re-paired phone whose session only the server has. */
export async function createPhoneWithRemoteSession() {
  const previousInstall = await createPhoneWithSyncedSession();
  await previousInstall.backgroundTasks.stopTasks();
  previousInstall.device.photoStorage.photos.clear();
  const phone = await launchServices({ ...previousInstall, connection: createNodeSqlConnection() });
  await phone.pairingService.pairDevice({ code: phone.server.issueCode(phone.store), technicianName: "Technician 08" });
  return phone;
}

/** Launches the app and opens the "Pixel 8" session from Home. */
export async function openSessionDetail(phone: TestServices) {
  await renderApp(phone);
  await pressButton(/Pixel 8/);
  await screen.findByRole("button", { name: /PDF/ });
}
