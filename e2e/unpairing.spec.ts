import { expect, test } from "./support/fixtures";

test("offers Remove store data only after the server has the record", async ({ pairedPhone: phone }) => {
  await phone.setHardwareState({ isAirplaneMode: true });
  await phone.runEvaluation();
  await expect(phone.getText("Don’t erase or hand back this device yet")).toBeVisible();
  await expect(phone.getButton("Remove store data")).toBeHidden();

  await phone.setHardwareState({ isAirplaneMode: false });

  await expect(phone.getText("Record saved as No. 1")).toBeVisible();
  await expect(phone.getButton("Remove store data")).toBeEnabled();
});

test("Remove store data ends on a confirmation, and the server keeps the record", async ({
  pairedPhone: phone,
  store,
}) => {
  await phone.runEvaluation();

  await phone.getButton("Remove store data").click();
  await phone.getButton("Remove").click();

  await expect(phone.getText("Store data removed")).toBeVisible();
  await expect(phone.getText(/^Have the customer sign out/)).toBeVisible();
  expect(await store.listSessions()).toMatchObject([{ status: "completed", recordNumber: 1 }]);
  await phone.getButton("Done").click();
  await expect(phone.getHeading("Pair with your store")).toBeVisible();
});
