import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { STEP_KEYS } from "../../src/domain/session.ts";
import type { DeclaredPhoto, SessionDocument, StepResult } from "../../src/modules/sessions/schemas.ts";

type Device = Pick<SessionDocument, "storeId" | "deviceId" | "currency">;

export function buildStep(overrides: Partial<StepResult> = {}): StepResult {
  return {
    stepKey: "display",
    result: "pass",
    note: "",
    subResults: {},
    readings: {},
    recordedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildPhoto(lens: DeclaredPhoto["lens"]): DeclaredPhoto {
  return { id: randomUUID(), lens, takenAt: new Date().toISOString() };
}

export function buildDocument(
  { storeId, deviceId, currency }: Device,
  overrides: Partial<SessionDocument> = {},
): SessionDocument {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    storeId,
    deviceId,
    revision: 1,
    technicianName: "Technician 07",
    deviceLabel: "Pixel 8",
    evaluationTarget: "host_device",
    serial: "004400001234564",
    secondarySerial: null,
    customerRef: null,
    status: "in_progress",
    cancelReason: null,
    grade: null,
    offerAmount: null,
    currency,
    conditionChecks: {},
    startedAt: now,
    completedAt: null,
    updatedAt: now,
    steps: [],
    photos: [],
    ...overrides,
  };
}

export function buildCompletedDocument(device: Device, overrides: Partial<SessionDocument> = {}): SessionDocument {
  return buildDocument(device, {
    status: "completed",
    grade: "B",
    offerAmount: 12_000,
    completedAt: new Date().toISOString(),
    steps: STEP_KEYS.map((stepKey) => buildStep({ stepKey })),
    ...overrides,
  });
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}
