import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import type { ErrorCode } from "../domain/appError";
import type {
  EvaluationTarget,
  Grade,
  Lens,
  PairingKind,
  Result,
  SessionStatus,
  StepKey,
  SyncState,
} from "../domain/enums";
import type { Session, StepResult } from "../domain/session";

/** Holds one row while the device is paired, and none otherwise. */
export const pairings = sqliteTable("pairings", {
  storeId: text().primaryKey(),
  storeName: text().notNull(),
  deviceId: text().notNull(),
  technicianName: text().notNull(),
  currency: text().notNull(),
  currencyExponent: integer().notNull(),
  timeZone: text().notNull(),
  pairingKind: text().$type<PairingKind>().notNull(),
  pairedAt: text().notNull(),
  isRevoked: integer({ mode: "boolean" }).notNull(),
  clockOffsetMs: integer().notNull(),
});

/** Holds one row after the first change of a preference. */
export const preferences = sqliteTable("preferences", {
  language: text(),
  areControlsAtTop: integer({ mode: "boolean" }).notNull(),
});

export const sessions = sqliteTable(
  "sessions",
  {
    /** Creation order, which does not depend on the clock. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    storeId: text().notNull(),
    deviceId: text().notNull(),
    revision: integer().notNull(),
    recordNumber: integer(),
    technicianName: text().notNull(),
    deviceLabel: text().notNull(),
    evaluationTarget: text().$type<EvaluationTarget>().notNull(),
    serial: text(),
    secondarySerial: text(),
    customerRef: text(),
    searchText: text().notNull(),
    status: text().$type<SessionStatus>().notNull(),
    cancelReason: text(),
    grade: text().$type<Grade>(),
    offerAmount: integer(),
    currency: text().notNull(),
    currencyExponent: integer().notNull(),
    conditionChecks: text({ mode: "json" }).$type<Session["conditionChecks"]>().notNull(),
    startedAt: text().notNull(),
    completedAt: text(),
    updatedAt: text().notNull(),
    offerText: text().notNull(),
    cancelReasonText: text().notNull(),
    activeStepKey: text().$type<StepKey>(),
    droppedPhotoLenses: text({ mode: "json" }).$type<Lens[]>().notNull(),
    syncState: text().$type<SyncState>().notNull(),
    syncErrorCode: text().$type<ErrorCode>(),
    failureCount: integer().notNull(),
    nextRetryAt: text(),
    syncedAt: text(),
  },
  (table) => [
    uniqueIndex("sessions_one_open_per_scope")
      .on(table.storeId, table.deviceId)
      .where(sql`status = 'in_progress'`),
    index("sessions_by_sequence").on(table.storeId, table.deviceId, table.sequence),
    index("sessions_by_update_time").on(table.storeId, table.deviceId, table.updatedAt),
    index("sessions_by_sync_state").on(table.syncState),
  ],
);

export const stepResults = sqliteTable(
  "step_results",
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    stepKey: text().$type<StepKey>().notNull(),
    result: text().$type<Result>(),
    note: text().notNull(),
    subResults: text({ mode: "json" }).$type<StepResult["subResults"]>().notNull(),
    readings: text({ mode: "json" }).$type<StepResult["readings"]>().notNull(),
    recordedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.stepKey] })],
);

export const photos = sqliteTable(
  "photos",
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    lens: text().$type<Lens>().notNull(),
    localPath: text(),
    remotePath: text(),
    takenAt: text().notNull(),
  },
  (table) => [
    uniqueIndex("photos_one_per_lens").on(table.sessionId, table.lens),
    index("photos_with_local_file")
      .on(table.localPath)
      .where(sql`local_path is not null`),
  ],
);
