import { expect, test } from "./support/fixtures";

test("acceptance check 3: a session completed in airplane mode syncs when the network returns", async ({
  pairedPhone: phone,
  store,
}) => {
  await phone.setHardwareState({ isAirplaneMode: true });
  await phone.runEvaluation({ deviceLabel: "Pixel 8" });
  await phone.getButton("Close").click();
  const sessionRow = phone.getButton(/Pixel 8/);
  await expect(sessionRow).toContainText("Completed");
  await expect(sessionRow).toContainText("Pending");
  expect(await store.listSessions()).toEqual([]);

  await phone.setHardwareState({ isAirplaneMode: false });

  await expect(sessionRow).toContainText("Synced", { timeout: 60_000 });
  expect(await store.listSessions()).toMatchObject([{ deviceLabel: "Pixel 8", status: "completed" }]);
});
