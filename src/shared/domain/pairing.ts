import type { PairingKind } from "./enums";
import type { CurrencyUnit } from "./money";
import { normalizeKeyboardInput } from "./text";

export const PAIRING_CODE_LENGTH = 6;

/** The store and device that a record belongs to. The app shows and uploads only the records of the current scope. */
export interface RecordScope {
  storeId: string;
  deviceId: string;
}

export interface Pairing extends RecordScope, CurrencyUnit {
  storeName: string;
  technicianName: string;
  timeZone: string;
  pairingKind: PairingKind;
  pairedAt: string;
  /** True after the store revoked the pairing or it expired. */
  isRevoked: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export interface PairingInput {
  code: string;
  technicianName: string;
}

export function normalizePairingCode(text: string): string {
  return normalizeKeyboardInput(text).replace(/[\s-]/g, "").toUpperCase();
}

/** Reads the form values from a `gradebench://pair?code=…&name=…` link. Every other parameter is ignored. */
export function parsePairingLink(url: string): PairingInput | null {
  const query = /^gradebench:\/\/pair\/?\?([^#]*)/i.exec(url)?.[1];
  if (query === undefined) {
    return null;
  }
  const parameters = new URLSearchParams(query);
  const code = normalizePairingCode(parameters.get("code") ?? "");
  return code.length === PAIRING_CODE_LENGTH ? { code, technicianName: parameters.get("name") ?? "" } : null;
}
