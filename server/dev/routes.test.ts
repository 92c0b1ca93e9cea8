import { expect, test } from "vitest";
import { pairTestDevice, redeemCode } from "../test/support/devices.ts";
import { expectProblem } from "../test/support/problems.ts";
import { createPortalClient, readJson, signIn } from "../test/support/staff.ts";
import { createTestApp } from "../test/support/testApp.ts";
import { createDevRouter } from "./routes.ts";
import { seedSampleStore } from "./sampleStore.ts";
import { seedTestLogins } from "./testLogins.ts";

async function createDevApp() {
  const testApp = createTestApp();
  testApp.app.route("/dev", createDevRouter(testApp));
  await seedSampleStore(testApp.database, new Date());
  return testApp;
}

test.for(["127.0.0.1", "::1", "::ffff:127.0.0.1"])(
  "issues a code for the sample store to %s",
  async (clientAddress) => {
    const devApp = await createDevApp();

    const response = await devApp.sendRequest("POST", "/dev/pairing-codes", { clientAddress });

    const { code } = (await response.json()) as { code: string };
    expect(await (await redeemCode(devApp, code)).json()).toMatchObject({ storeName: "Harbor Street Buyback" });
  },
);

test("revokes a device's pairing", async () => {
  const devApp = await createDevApp();
  const { deviceId, sendRequest } = await pairTestDevice(devApp);

  await devApp.sendRequest("POST", "/dev/revoke-pairings", { json: { deviceId }, clientAddress: "127.0.0.1" });

  await expectProblem(await sendRequest("GET", "/sessions"), 403, "revoked");
});

test("lists a working login for each role, also after a second start", async () => {
  const devApp = await createDevApp();
  await seedTestLogins(devApp.database, new Date());
  await seedTestLogins(devApp.database, new Date());

  const logins = await readJson(await devApp.sendRequest("GET", "/dev/logins", { clientAddress: "127.0.0.1" }));

  const users = [];
  for (const login of logins) users.push(await createPortalClient(devApp, await signIn(devApp, login)).getJson("/me"));
  expect(users).toMatchObject([{ role: "owner" }, { role: "manager" }, { role: "technician" }]);
});

test("answers 404 to a client on the network", async () => {
  const { sendRequest } = await createDevApp();

  await expectProblem(
    await sendRequest("POST", "/dev/pairing-codes", { clientAddress: "192.0.2.1" }),
    404,
    "not_found",
  );
});

test("is absent from the production app", async () => {
  const response = await createTestApp().sendRequest("POST", "/dev/pairing-codes", { clientAddress: "127.0.0.1" });

  await expectProblem(response, 404, "not_found");
});
