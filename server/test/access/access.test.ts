import { expect, test } from "vitest";
import { hasMinimumRole, type Role } from "../../src/domain/roles.ts";
import { createTestPortal, type TestPortal, type TestStaff } from "../support/staff.ts";
import { createTestApp } from "../support/testApp.ts";
import type { AccessRow } from "./accessRow.ts";
import { auditRows } from "./auditRows.ts";
import { authRows } from "./authRows.ts";
import { deviceRows } from "./deviceRows.ts";
import { evaluationRows } from "./evaluationRows.ts";
import { reportRows } from "./reportRows.ts";
import { staffRows } from "./staffRows.ts";
import { storeRows } from "./storeRows.ts";

const ACCESS_TABLE: AccessRow[] = [
  ...auditRows,
  ...authRows,
  ...deviceRows,
  ...evaluationRows,
  ...reportRows,
  ...staffRows,
  ...storeRows,
];

interface Caller {
  role: Role;
  scope: "the store" | "another store" | "another organization";
}

const CALLERS: Caller[] = [
  { role: "technician", scope: "the store" },
  { role: "manager", scope: "the store" },
  { role: "owner", scope: "the store" },
  { role: "technician", scope: "another store" },
  { role: "manager", scope: "another store" },
  { role: "owner", scope: "another organization" },
];

async function signInCaller(portal: TestPortal, { role, scope }: Caller) {
  if (scope === "another organization") return (await createTestPortal(portal)).signInAs(role);
  return portal.signInAs(role, [scope === "the store" ? portal.storeId : portal.otherStoreId]);
}

function getExpectedOutcome({ minimumRole, foreignOutcome = "not_found" }: AccessRow, caller?: Caller) {
  if (minimumRole === "public") return "success";
  if (!caller) return "unauthorized";
  if (!hasMinimumRole(caller.role, minimumRole)) return "forbidden";
  return caller.scope === "the store" ? "success" : foreignOutcome;
}

async function expectAccess(portal: TestPortal, row: AccessRow, caller?: Caller & TestStaff) {
  const [method = "", routePath = ""] = row.route.split(" ");
  const { path = routePath, json, privateText } = (await row.prepareRequest?.(portal, caller)) ?? {};
  const response = caller
    ? await caller.sendRequest(method, path, { json })
    : await portal.sendRequest(method, `/portal/api${path}`, { json });
  const body = await response.text();

  const message = caller ? `${caller.role} of ${caller.scope}` : "no sign-in";
  const expectedOutcome = getExpectedOutcome(row, caller);
  expect.soft(response.ok ? "success" : JSON.parse(body).code, message).toBe(expectedOutcome);
  if (privateText !== undefined) {
    const isPermitted = expectedOutcome === "success" && caller?.scope === "the store";
    expect.soft(body.includes(privateText), `${message} receives privateText`).toBe(isPermitted);
  }
}

test("has a row for every route under /portal/api", () => {
  const routes = createTestApp()
    .app.routes.filter(({ path }) => path.startsWith("/portal/api"))
    .map(({ method, path }) => `${method} ${path.slice("/portal/api".length)}`)
    .filter((route) => route !== "ALL /*");

  expect(new Set(ACCESS_TABLE.map(({ route }) => route))).toEqual(new Set(routes));
});

test.for(ACCESS_TABLE)("$route admits $minimumRole and above, within their stores", async (row) => {
  const portal = await createTestPortal();
  await expectAccess(portal, row);
  if (row.minimumRole === "public") return;

  const callers = await Promise.all(
    CALLERS.map(async (caller) => ({ ...caller, ...(await signInCaller(portal, caller)) })),
  );
  for (const caller of callers) await expectAccess(portal, row, caller);
});
