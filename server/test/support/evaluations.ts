import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect } from "vitest";
import { sessions } from "../../src/db/schema/sessions.ts";
import type { EvaluationFilter } from "../../src/domain/evaluationFilter.ts";
import type { PairingKind } from "../../src/domain/pairing.ts";
import { STEP_KEYS, type StepKey } from "../../src/domain/session.ts";
import type { Evaluation } from "../../src/modules/evaluations/schemas.ts";
import type { SessionDocument, StepResult } from "../../src/modules/sessions/schemas.ts";
import { pairTestDevice } from "./devices.ts";
import { buildCompletedDocument, buildStep, createImage } from "./documents.ts";
import { createTestPortal, readJson, type TestPortal, type TestStaff } from "./staff.ts";

export const IN_PROGRESS = { status: "in_progress", completedAt: null } as const;
export const CANCELLED = { status: "cancelled", cancelReason: "Customer left" } as const;

interface EvaluationOptions {
  storeId?: string;
  kind?: PairingKind;
  /** Sets the portal's clock first. */
  time?: Date | string;
}

/** Pairs a new device and uploads a session, completed unless `overrides` has a status. Advances the clock by 1 ms. */
export async function createTestEvaluation(
  portal: TestPortal,
  overrides: Partial<SessionDocument> = {},
  { storeId = portal.storeId, kind, time }: EvaluationOptions = {},
) {
  if (time) portal.clock.setTime(time);
  const now = portal.clock.getCurrentTime().toISOString();
  const device = await pairTestDevice(portal, { storeId, kind });
  const document = buildCompletedDocument(device, { startedAt: now, completedAt: now, ...overrides });
  const { recordNumber } = await readJson(await device.putSession(document));
  portal.clock.advanceTime(1);

  async function uploadPhoto(photoId: string) {
    await readJson(await device.uploadPhoto(document.id, photoId, await createImage().jpeg().toBuffer()));
  }

  return { id: document.id, recordNumber, document, device, uploadPhoto };
}

/** Inserts `copyCount` copies of a session's row, without steps or photos. Call it at most once for a store. */
export async function copyEvaluation({ database }: TestPortal, sessionId: string, copyCount: number) {
  const [row] = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  const copies = Array.from({ length: copyCount }, (_, index) => ({
    ...row!,
    id: randomUUID(),
    recordNumber: 10_000 + index,
  }));
  await database.insert(sessions).values(copies);
}

/** Creates an organization with its owner signed in. */
export async function createPortalWithOwner() {
  const portal = await createTestPortal();
  return { portal, owner: await portal.signInAs("owner") };
}

/** Returns 8 steps that pass, apart from `overrides`. */
export function buildSteps(overrides: Partial<Record<StepKey, Partial<StepResult>>>) {
  return STEP_KEYS.map((stepKey) => buildStep({ stepKey, ...overrides[stepKey] }));
}

/** `resourcePath` is relative to the evaluation, such as "comments". */
export function sendAnnotation(staff: TestStaff, sessionId: string, resourcePath: string, json: object) {
  return staff.sendRequest("POST", `/evaluations/${sessionId}/${resourcePath}`, { json });
}

/** Like `sendAnnotation`, and asserts success. */
export async function postAnnotation(...parameters: Parameters<typeof sendAnnotation>) {
  const response = await sendAnnotation(...parameters);
  expect(response.status, await response.text()).toBe(204);
}

export function postOutcome(staff: TestStaff, sessionId: string, json: object) {
  return postAnnotation(staff, sessionId, "outcomes", json);
}

export function postSerialCorrection(staff: TestStaff, sessionId: string, serial: string, field = "serial") {
  return postAnnotation(staff, sessionId, "serial-corrections", { field, serial, reason: "Read from the SIM tray" });
}

export function getEvaluation(staff: TestStaff, sessionId: string): Promise<Evaluation> {
  return staff.getJson(`/evaluations/${sessionId}`);
}

export function listEvaluations(staff: TestStaff, query: EvaluationFilter & { cursor?: string } = {}) {
  return staff.getJson(`/evaluations?${new URLSearchParams(query)}`);
}

export async function listEvaluationIds(staff: TestStaff, filter: EvaluationFilter = {}): Promise<string[]> {
  return (await listEvaluations(staff, filter)).items.map(({ id }: { id: string }) => id);
}
