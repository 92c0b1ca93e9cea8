import { and, eq, inArray, like, or, type Column, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { escapeLikePattern } from "../../db/likePattern.ts";
import { serialCorrections } from "../../db/schema/annotations.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { normalizeSerialInput } from "../../domain/serial.ts";
import { getPermittedStoreIds, type Actor } from "../auth/actor.ts";
import type { IndexedCondition } from "./indexedCondition.ts";

const SERIAL_SUFFIX_PATTERN = /^[A-Z0-9]{4,20}$/;
const RECORD_NUMBER_PATTERN = /^(?:no\.?|#)? ?([1-9]\d{0,8})$/i;

function reverseText(text: string): string {
  return [...text].reverse().join("");
}

/** Returns the stored values that identify the same device as `serial`: an IMEI with and without its check digit. */
export function getEquivalentSerials(serial: string): string[] {
  if (/^\d{15}$/.test(serial)) return [serial, serial.slice(0, 14)];
  if (/^\d{14}$/.test(serial)) return [serial, ...Array.from({ length: 10 }, (_, digit) => `${serial}${digit}`)];
  return [serial];
}

/** Matches sessions with a recorded or corrected serial that is one of `serials` or ends with `suffix`. */
export function buildSerialConditions(executor: Executor, serials: string[], suffix?: string): IndexedCondition[] {
  function matchSerial(reversedColumn: Column): SQL | undefined {
    return or(
      inArray(reversedColumn, serials.map(reverseText)),
      suffix === undefined ? undefined : like(reversedColumn, `${reverseText(suffix)}%`),
    );
  }

  const correctedSessionIds = executor
    .select({ sessionId: serialCorrections.sessionId })
    .from(serialCorrections)
    .where(matchSerial(serialCorrections.reversedSerial));
  return [
    { condition: matchSerial(sessions.reversedSerial), indexName: "sessions_reversed_serial" },
    { condition: matchSerial(sessions.reversedSecondarySerial), indexName: "sessions_reversed_secondary_serial" },
    { condition: inArray(sessions.id, correctedSessionIds), indexName: "PRIMARY" },
  ];
}

/** Matches the start or the end of a reference. No index can seek to its middle. */
export function buildReferenceConditions(text: string): IndexedCondition[] {
  return [
    { condition: like(sessions.customerRef, `${escapeLikePattern(text)}%`), indexName: "sessions_customer_ref" },
    {
      condition: like(sessions.reversedCustomerRef, `${escapeLikePattern(reverseText(text))}%`),
      indexName: "sessions_reversed_customer_ref",
    },
  ];
}

/** Returns no condition unless `text` can be the end of a serial. */
export function buildSerialSuffixConditions(executor: Executor, text: string): IndexedCondition[] {
  const serial = normalizeSerialInput(text);
  return SERIAL_SUFFIX_PATTERN.test(serial)
    ? buildSerialConditions(executor, getEquivalentSerials(serial), serial)
    : [];
}

/** Returns no condition unless `text` is a record number, such as "12", "#12" or "No. 12". */
export function buildRecordNumberConditions(actor: Actor, text: string): IndexedCondition[] {
  const recordNumber = RECORD_NUMBER_PATTERN.exec(text)?.[1];
  if (recordNumber === undefined) return [];
  const condition = and(
    inArray(sessions.storeId, getPermittedStoreIds(actor)),
    eq(sessions.recordNumber, Number(recordNumber)),
  );
  return [{ condition, indexName: "sessions_store_record_number" }];
}
