import { and, desc, eq, inArray, lte } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { comments, outcomes, photoRemovals, serialCorrections } from "../../db/schema/annotations.ts";
import { pairings } from "../../db/schema/pairings.ts";
import type { SessionRow } from "../../db/schema/sessions.ts";
import { users } from "../../db/schema/staff.ts";
import { describeOutcome, getSerialLabel, PHOTO_LABELS } from "../../domain/labels.ts";
import { formatDay, getStoreDay } from "../../domain/storeTime.ts";
import type { PermittedStore } from "../auth/actor.ts";
import type { PhotoRow } from "../photos/declarations.ts";
import type { HistoryEvent } from "./schemas.ts";

interface Annotation extends Pick<HistoryEvent, "kind" | "title"> {
  row: { userId: string; createdAt: Date; reason?: string | null };
}

function describeOutcomeEvent(outcome: typeof outcomes.$inferSelect, store: PermittedStore): string {
  const { purchaseDate, createdAt } = outcome;
  const isBackdated = purchaseDate !== null && purchaseDate !== getStoreDay(createdAt, store.timeZone);
  return describeOutcome(outcome, store) + (isBackdated ? `, dated ${formatDay(purchaseDate)}` : "");
}

function describeCorrection({ field, previousSerial, serial }: typeof serialCorrections.$inferSelect): string {
  const label = getSerialLabel(field, serial);
  return previousSerial === null
    ? `${label} ${serial} added`
    : `${label} corrected from ${previousSerial} to ${serial}`;
}

async function listAnnotationEvents(
  executor: Executor,
  session: SessionRow,
  store: PermittedStore,
): Promise<HistoryEvent[]> {
  const { id, evaluationTarget } = session;
  const [outcomeRows, commentRows, correctionRows, removalRows] = await Promise.all([
    executor.select().from(outcomes).where(eq(outcomes.sessionId, id)).orderBy(outcomes.id),
    executor.select().from(comments).where(eq(comments.sessionId, id)).orderBy(comments.id),
    executor.select().from(serialCorrections).where(eq(serialCorrections.sessionId, id)).orderBy(serialCorrections.id),
    executor.select().from(photoRemovals).where(eq(photoRemovals.sessionId, id)).orderBy(photoRemovals.id),
  ]);
  const photoLabels = PHOTO_LABELS[evaluationTarget];
  const annotations = [
    ...outcomeRows.map((row): Annotation => ({ row, kind: "outcome", title: describeOutcomeEvent(row, store) })),
    ...commentRows.map((row): Annotation => ({ row, kind: "comment", title: row.text })),
    ...correctionRows.map((row): Annotation => ({ row, kind: "serial_correction", title: describeCorrection(row) })),
    ...removalRows.map((row): Annotation => ({
      row,
      kind: "photo_removal",
      title: `${photoLabels[row.lens]} photo removed`,
    })),
  ];

  const userIds = annotations.map(({ row }) => row.userId);
  const authors = await executor
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(inArray(users.id, userIds));
  return annotations.map(({ kind, title, row }) => ({
    kind,
    title,
    reason: row.reason ?? null,
    attribution: authors.find((author) => author.id === row.userId)?.name ?? null,
    time: row.createdAt.toISOString(),
  }));
}

function buildDeviceEvent(
  kind: HistoryEvent["kind"],
  title: string,
  time: Date,
  attribution: string | null = null,
): HistoryEvent {
  return { kind, title, reason: null, attribution, time: time.toISOString() };
}

/** Describes the pairing under which the first revision arrived. `session.pairingId` may be a later one. */
async function listPairingEvents(
  executor: Executor,
  { storeId, deviceId, receivedAt }: SessionRow,
): Promise<HistoryEvent[]> {
  const rows = await executor
    .select({ pairedAt: pairings.pairedAt, issuerName: users.name })
    .from(pairings, { forceIndex: "pairings_store_device" })
    .leftJoin(users, eq(users.id, pairings.issuedByUserId))
    .where(and(eq(pairings.storeId, storeId), eq(pairings.deviceId, deviceId), lte(pairings.pairedAt, receivedAt)))
    .orderBy(desc(pairings.pairedAt))
    .limit(1);
  return rows.map(({ pairedAt, issuerName }) =>
    buildDeviceEvent("pairing", "Device paired", pairedAt, issuerName && `Code issued by ${issuerName}`),
  );
}

function listReceiptEvents({ status, lastReceivedAt }: SessionRow, photoRows: PhotoRow[]): HistoryEvent[] {
  const recordTitle = status === "in_progress" ? "Latest progress received" : "Record received";
  const recordEvent = buildDeviceEvent("receipt", recordTitle, lastReceivedAt);
  const uploadTimes = photoRows.flatMap(({ uploadedAt }) => uploadedAt?.getTime() ?? []);
  if (uploadTimes.length === 0) return [recordEvent];
  const photoTitle = uploadTimes.length === 1 ? "1 photo received" : `${uploadTimes.length} photos received`;
  return [recordEvent, buildDeviceEvent("receipt", photoTitle, new Date(Math.max(...uploadTimes)))];
}

/** Returns the session's events as user-facing text, newest first. */
export async function listHistoryEvents(
  executor: Executor,
  session: SessionRow,
  store: PermittedStore,
  photoRows: PhotoRow[],
): Promise<HistoryEvent[]> {
  const events = [
    ...(await listPairingEvents(executor, session)),
    ...listReceiptEvents(session, photoRows),
    ...(await listAnnotationEvents(executor, session, store)),
  ];
  // The sort is stable, so reversing afterwards also puts the later of two simultaneous events first.
  return events.sort((left, right) => left.time.localeCompare(right.time)).reverse();
}
