import { and, eq, inArray, like, or, sql, type Column, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { serialCorrections } from "../../db/schema/annotations.ts";
import { sessions } from "../../db/schema/sessions.ts";
import { normalizeDigits } from "../../domain/digits.ts";
import { normalizeSerialInput } from "../../domain/serial.ts";
import { getPermittedStoreIds, type Actor } from "../auth/actor.ts";

const SERIAL_SUFFIX_PATTERN = /^[A-Z0-9]{4,20}$/;
const RECORD_NUMBER_PATTERN = /^(?:no\.?|#)? ?([1-9]\d{0,8})$/i;
const MAX_CANDIDATE_COUNT = 1000;

/** A condition on sessions, and the index that serves it. */
export interface IndexedCondition {
  condition: SQL | undefined;
  indexName?: string;
}

function reverseText(text: string): string {
  return [...text].reverse().join("");
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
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

/** Returns up to `limit` ids of the organization's sessions that meet any of `alternatives`. An id may repeat. */
export async function findSessionIds(
  executor: Executor,
  organizationId: string,
  alternatives: IndexedCondition[],
  limit: number,
): Promise<string[]> {
  const selects = alternatives.map(({ condition, indexName }) =>
    executor
      .select({ id: sessions.id })
      .from(sessions, { forceIndex: indexName })
      .where(and(eq(sessions.organizationId, organizationId), condition))
      .limit(limit),
  );
  const rows = await executor
    .select({ id: sql<string>`id` })
    .from(sql`(${sql.join(selects, sql` UNION ALL `)}) AS matches`)
    .limit(limit);
  return rows.map(({ id }) => id);
}

/** Returns the models that contain every word of `text`. GROUP BY reads one index entry for each distinct model. */
async function findDeviceLabels(executor: Executor, organizationId: string, text: string): Promise<string[]> {
  const rows = await executor
    .select({ deviceLabel: sessions.deviceLabel })
    .from(sessions, { forceIndex: "sessions_device_label" })
    .where(eq(sessions.organizationId, organizationId))
    .groupBy(sessions.organizationId, sessions.deviceLabel)
    .having(
      and(
        ...text
          .split(" ")
          .map((word) => like(sql`REPLACE(${sessions.deviceLabel}, ' ', '')`, `%${escapeLikePattern(word)}%`)),
      ),
    );
  return rows.map(({ deviceLabel }) => deviceLabel);
}

/** Matches the start or the end of a reference. No index can seek to its middle. */
function buildReferenceConditions(text: string): IndexedCondition[] {
  return [
    { condition: like(sessions.customerRef, `${escapeLikePattern(text)}%`), indexName: "sessions_customer_ref" },
    {
      condition: like(sessions.reversedCustomerRef, `${escapeLikePattern(reverseText(text))}%`),
      indexName: "sessions_reversed_customer_ref",
    },
  ];
}

/** Matches the sessions that `search` names by serial, record number, model or reference. */
export async function buildSearchCondition(
  executor: Executor,
  actor: Actor,
  search: string,
): Promise<IndexedCondition> {
  const text = normalizeDigits(search).replace(/\s+/g, " ").trim();
  if (text === "") return { condition: undefined };
  const serial = normalizeSerialInput(text);
  const recordNumber = RECORD_NUMBER_PATTERN.exec(text)?.[1];

  const alternatives: IndexedCondition[] = [];
  // Models and references are stored as typed, so the unnormalized text is searched too.
  for (const spelling of new Set([text, search.trim()])) {
    const deviceLabels = await findDeviceLabels(executor, actor.organizationId, spelling);
    alternatives.push(...buildReferenceConditions(spelling), {
      condition: inArray(sessions.deviceLabel, deviceLabels),
      indexName: "sessions_device_label",
    });
  }
  if (SERIAL_SUFFIX_PATTERN.test(serial)) {
    alternatives.push(...buildSerialConditions(executor, getEquivalentSerials(serial), serial));
  }
  if (recordNumber !== undefined) {
    alternatives.push({
      condition: and(
        inArray(sessions.storeId, getPermittedStoreIds(actor)),
        eq(sessions.recordNumber, Number(recordNumber)),
      ),
      indexName: "sessions_store_record_number",
    });
  }

  // A few matches are read by id. Many matches are dense enough for a scan in list order to fill a page early.
  const sessionIds = await findSessionIds(executor, actor.organizationId, alternatives, MAX_CANDIDATE_COUNT + 1);
  return sessionIds.length <= MAX_CANDIDATE_COUNT
    ? { condition: inArray(sessions.id, sessionIds), indexName: "PRIMARY" }
    : { condition: or(...alternatives.map(({ condition }) => condition)) };
}
