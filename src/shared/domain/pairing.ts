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

/**
 * Returns the code after the field's text changed from `previousCode` to `text`. Appended characters replace the
 * previous code when they are a whole code, or when a complete previous code has an error.
 */
export function applyCodeInput(previousCode: string, text: string, hasError: boolean): string {
  const characters = normalizePairingCode(text);
  const appendedCharacters = characters.startsWith(previousCode) ? characters.slice(previousCode.length) : "";
  const isPreviousRejected = hasError && previousCode.length === PAIRING_CODE_LENGTH;
  const isReplacement = appendedCharacters.length >= (isPreviousRejected ? 1 : PAIRING_CODE_LENGTH);
  return (isReplacement ? appendedCharacters : characters).slice(0, PAIRING_CODE_LENGTH);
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
