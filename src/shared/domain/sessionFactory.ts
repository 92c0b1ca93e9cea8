import type { EvaluationTarget } from "./enums";
import type { DeviceDetailsInput } from "./inputSchemas";
import type { Pairing } from "./pairing";
import type { Session, SessionDraft, SessionSyncStatus } from "./session";
import { parseDeviceDetails } from "./sessionEdits";

export interface NewSessionInput extends Partial<DeviceDetailsInput> {
  deviceLabel: string;
  evaluationTarget?: EvaluationTarget;
}

export const EMPTY_DRAFT: SessionDraft = {
  offerText: "",
  cancelReasonText: "",
  activeStepKey: null,
  droppedPhotoLenses: [],
};

export const PENDING_SYNC_STATUS: SessionSyncStatus = {
  syncState: "pending",
  syncErrorCode: null,
  failureCount: 0,
  nextRetryAt: null,
  syncedAt: null,
};

export function getNewSessionDefaults(pairing: Pairing): Required<NewSessionInput> {
  return {
    technicianName: pairing.technicianName,
    deviceLabel: "",
    serial: "",
    secondarySerial: "",
    customerRef: "",
    evaluationTarget: pairing.pairingKind === "store_unit" ? "other_device" : "host_device",
  };
}

export function buildNewSession(id: string, input: NewSessionInput, pairing: Pairing, startedAt: string): Session {
  const { evaluationTarget, ...details } = { ...getNewSessionDefaults(pairing), ...input };
  return {
    ...parseDeviceDetails(details),
    ...EMPTY_DRAFT,
    ...PENDING_SYNC_STATUS,
    id,
    storeId: pairing.storeId,
    deviceId: pairing.deviceId,
    currency: pairing.currency,
    currencyExponent: pairing.currencyExponent,
    revision: 1,
    recordNumber: null,
    evaluationTarget,
    status: "in_progress",
    cancelReason: null,
    grade: null,
    offerAmount: null,
    conditionChecks: {},
    steps: [],
    photos: [],
    startedAt,
    completedAt: null,
    updatedAt: startedAt,
  };
}
