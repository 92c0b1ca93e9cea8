import { expect, inject, test } from "vitest";
import { redeemCode } from "../test/support/devices.ts";
import { startProcess } from "../test/support/processes.ts";
import { createPortalClient, createTestPortal, redeemLink } from "../test/support/staff.ts";
import { createTestStore } from "../test/support/stores.ts";
import { createTestApp } from "../test/support/testApp.ts";

const CREATE_ORGANIZATION =
  "create-organization --name Chain --store-name Souq --currency BHD --time-zone Asia/Bahrain";

function runCli(commandLine: string, settings: Record<string, string> = createTestApp().environment) {
  return startProcess(["src/cli.ts", ...commandLine.split(" ")], settings).waitForExit();
}

test("migrate needs only DATABASE_URL and prints the applied count", async () => {
  const result = await runCli("migrate", { DATABASE_URL: inject("databaseUrl") });

  expect(result).toEqual({ exitCode: 0, stdout: '{"appliedCount":0}\n', stderr: "" });
});

test("issue-pairing-code prints redeemable codes of the given kind", async () => {
  const testApp = createTestApp();
  const { storeId } = await createTestStore(testApp);

  const { stdout } = await runCli(`issue-pairing-code --store-id ${storeId} --kind store_unit --count 3`);

  const { codes } = JSON.parse(stdout);
  expect(new Set(codes).size).toBe(3);
  expect(await (await redeemCode(testApp, codes[0])).json()).toMatchObject({ storeId, pairingKind: "store_unit" });
});

test("create-organization prints an invitation that signs the owner in", async () => {
  const testApp = createTestApp();

  const { stdout } = await runCli(`${CREATE_ORGANIZATION} --owner-email First.Owner@example.com`);

  const { organizationId, storeId, invitationUrl } = JSON.parse(stdout);
  const owner = createPortalClient(testApp, await redeemLink(testApp, invitationUrl));
  expect(await owner.getJson("/me")).toMatchObject({
    email: "first.owner@example.com",
    role: "owner",
    organizationId,
    stores: [{ id: storeId, currency: "BHD" }],
  });
});

test("create-organization refuses an owner who already has an account", async () => {
  const { email } = await (await createTestPortal()).signInAs("owner");

  const result = await runCli(`${CREATE_ORGANIZATION} --owner-email ${email}`);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("already has an account") });
});

test("reset-password prints a link that signs the user in", async () => {
  const portal = await createTestPortal();
  const { id, email } = await portal.signInAs("owner");

  const { stdout } = await runCli(`reset-password --email ${email}`);

  const owner = createPortalClient(portal, await redeemLink(portal, JSON.parse(stdout).resetUrl));
  expect(await owner.getJson("/me")).toMatchObject({ id });
});

test.for([
  ["reset-password --email nobody@example.com", /--email "nobody@example.com" matches no user/],
  ["pair", /Unknown command "pair".*migrate/],
  ["issue-pairing-code --store-id 42", /--store-id "42" matches no store/],
  [
    "create-organization --name Shop --currency $ --time-zone +02:00",
    /--store-name is required.*--currency.*--time-zone/,
  ],
] as const)("%s fails with one line that names the cause", async ([commandLine, expectedMessage]) => {
  const { exitCode, stdout, stderr } = await runCli(commandLine);

  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: "" });
  expect(stderr.trim().split("\n")).toEqual([expect.stringMatching(expectedMessage)]);
});
