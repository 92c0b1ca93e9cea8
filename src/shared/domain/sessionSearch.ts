import type { DeviceDetails, SessionListItem } from "./session";
import { normalizeKeyboardInput, removeUnstorableCharacters } from "./text";

const IGNORED_CHARACTER_PATTERN = /[\s\u0300-\u036F#./-]/g;
const RECORD_NUMBER_PREFIX_PATTERN = /^\s*(?:no\.?|số)\s*(?=\d+\s*$)/i;

/** Drops case, accents, spaces and punctuation, so that "iphone14" finds "iPhone 14". */
function foldText(text: string): string {
  return normalizeKeyboardInput(text)
    .toLowerCase()
    .normalize("NFD")
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replaceAll("đ", "d");
}

export function buildSearchText({ deviceLabel, serial, secondarySerial, customerRef }: DeviceDetails): string {
  return [deviceLabel, serial, secondarySerial, customerRef].map((value) => foldText(value ?? "")).join(" ");
}

/** A record matches when each term occurs in its search text or equals its record number. */
export function parseSearchTerms(query: string): string[] {
  return removeUnstorableCharacters(query)
    .replace(RECORD_NUMBER_PREFIX_PATTERN, "")
    .split(/\s+/)
    .map(foldText)
    .filter((term) => term !== "");
}

export function matchesSearchTerms(session: SessionListItem, terms: string[]): boolean {
  const searchText = buildSearchText(session);
  return terms.every((term) => searchText.includes(term) || term === session.recordNumber?.toString());
}
