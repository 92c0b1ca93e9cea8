import { createNodeSqlConnection } from "../nodeSqlConnection";
import { createCompletedSession, getSession } from "../sessionBuilders";
import { launchServices } from "../testPhone";
import { launchPairedPhone, setUpRealServer } from "./realServer";

const server = setUpRealServer();

async function createPairedPhone() {
  const store = await server.createStore();
  const createPairingInput = async () => ({ code: await server.issueCode(store), technicianName: "Dana" });
  return { phone: await launchPairedPhone(server, store), storeId: store.storeId, createPairingInput };
}

test("detects a revocation with nothing pending, and blocks new sessions", async () => {
  const { phone, storeId } = await createPairedPhone();
  await server.revokePairings(storeId);

  expect(await phone.syncEngine.syncNow()).toBe("revoked");

  await expect(createCompletedSession(phone)).rejects.toMatchObject({ code: "revoked" });
});

test("uploads the records of a revoked pairing after re-pairing", async () => {
  const { phone, storeId, createPairingInput } = await createPairedPhone();
  await server.revokePairings(storeId);
  const id = await createCompletedSession(phone, { hasPhotos: true });
  await phone.syncEngine.syncNow();

  await phone.pairingService.pairDevice(await createPairingInput());
  await phone.syncEngine.syncNow();

  expect(await server.listStoredSessions(storeId)).toMatchObject([{ id, offerAmount: 12000, missingPhotoIds: [] }]);
});

test("refreshes an expired access token silently", async () => {
  const { phone, storeId } = await createPairedPhone();
  await server.expireAccessTokens(storeId);
  const id = await createCompletedSession(phone);

  await phone.syncEngine.syncNow();

  expect(await getSession(phone, id)).toMatchObject({ syncState: "synced" });
});

test("lists the device's records after a reinstall and a new pairing", async () => {
  const { phone, createPairingInput } = await createPairedPhone();
  const id = await createCompletedSession(phone);
  await phone.syncEngine.syncNow();
  await phone.backgroundTasks.stopTasks();

  const { historyService, pairingService } = await launchServices({ ...phone, connection: createNodeSqlConnection() });
  await pairingService.pairDevice(await createPairingInput());

  expect((await historyService.listRemoteOnlySessions()).items).toMatchObject([{ id, syncState: "synced" }]);
});

test("unpairing invalidates the tokens on the server and keeps its records", async () => {
  const { phone, storeId } = await createPairedPhone();
  const id = await createCompletedSession(phone);
  await phone.syncEngine.syncNow();
  const [tokensJson = ""] = phone.device.secureStorage.items.values();

  await phone.pairingService.unpairDevice();

  await expect(phone.syncApi.listSessions(JSON.parse(tokensJson), {})).rejects.toMatchObject({ code: "revoked" });
  expect(await server.listStoredSessions(storeId)).toMatchObject([{ id }]);
});
