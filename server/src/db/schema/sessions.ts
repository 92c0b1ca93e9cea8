import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  customType,
  index,
  int,
  json,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
  unique,
  varchar,
} from "drizzle-orm/mysql-core";
import {
  EVALUATION_TARGETS,
  GRADES,
  LENSES,
  SESSION_STATUSES,
  STEP_KEYS,
  STEP_RESULTS,
  type ConditionChecks,
  type Readings,
  type StepKey,
  type SubResults,
} from "../../domain/session.ts";
import { defineIdColumn, defineTimeColumn } from "../columns.ts";
import { stores } from "./organizations.ts";
import { pairings } from "./pairings.ts";

/** JSON in a TEXT column: MySQL's JSON parser alters the last digits of numbers such as 93.33333333333333. */
const defineReadingsColumn = customType<{ data: Readings; driverData: string }>({
  dataType: () => "text",
  toDriver: (readings) => JSON.stringify(readings),
  fromDriver: (text) => JSON.parse(text),
});

/** One row for each evaluation, holding everything that a list shows or filters by. */
export const sessions = mysqlTable(
  "sessions",
  {
    id: defineIdColumn("id").primaryKey(),
    /** Copied from the store, for searches across an organization. */
    organizationId: defineIdColumn("organization_id").notNull(),
    storeId: defineIdColumn("store_id")
      .notNull()
      .references(() => stores.id),
    deviceId: defineIdColumn("device_id").notNull(),
    /** The pairing that sent the stored revision. */
    pairingId: defineIdColumn("pairing_id")
      .notNull()
      .references(() => pairings.id),
    recordNumber: int("record_number").notNull(),
    revision: int("revision").notNull(),
    /** SHA-256 of the canonical document at `revision`. */
    contentHash: char("content_hash", { length: 64 }).notNull(),
    technicianName: varchar("technician_name", { length: 60 }).notNull(),
    deviceLabel: varchar("device_label", { length: 60 }).notNull(),
    evaluationTarget: mysqlEnum("evaluation_target", EVALUATION_TARGETS).notNull(),
    serial: varchar("serial", { length: 20 }),
    secondarySerial: varchar("secondary_serial", { length: 20 }),
    // Reversal turns a search by suffix into an index range scan.
    reversedSerial: varchar("reversed_serial", { length: 20 }).generatedAlwaysAs(sql`reverse(\`serial\`)`),
    reversedSecondarySerial: varchar("reversed_secondary_serial", { length: 20 }).generatedAlwaysAs(
      sql`reverse(\`secondary_serial\`)`,
    ),
    customerRef: varchar("customer_ref", { length: 40 }),
    status: mysqlEnum("status", SESSION_STATUSES).notNull(),
    cancelReason: varchar("cancel_reason", { length: 500 }),
    /** A draft while the status is in_progress, as is `offerAmount`. */
    grade: mysqlEnum("grade", GRADES),
    offerAmount: int("offer_amount"),
    currency: char("currency", { length: 3 }).notNull(),
    conditionChecks: json("condition_checks").$type<ConditionChecks>().notNull(),
    /** The number of steps with a result. Derived from step_results, as is `failedStepKeys`. */
    recordedStepCount: tinyint("recorded_step_count").notNull(),
    failedStepKeys: json("failed_step_keys").$type<StepKey[]>().notNull(),
    // The next three times come from the device's clock.
    startedAt: defineTimeColumn("started_at").notNull(),
    completedAt: defineTimeColumn("completed_at"),
    updatedAt: defineTimeColumn("updated_at").notNull(),
    /** When the first revision arrived. */
    receivedAt: defineTimeColumn("received_at").notNull(),
    /** When the stored revision arrived. */
    lastReceivedAt: defineTimeColumn("last_received_at").notNull(),
    /** The time by which lists sort and reports group. It is the time of receipt when `hasClockSkew` is set. */
    reportingTime: defineTimeColumn("reporting_time").notNull(),
    hasClockSkew: boolean("has_clock_skew").notNull(),
  },
  (table) => [
    unique("sessions_store_record_number").on(table.storeId, table.recordNumber),
    index("sessions_store_time").on(table.storeId, table.reportingTime),
    index("sessions_store_status_time").on(table.storeId, table.status, table.reportingTime),
    index("sessions_store_device").on(table.storeId, table.deviceId, table.recordNumber),
    index("sessions_organization_time").on(table.organizationId, table.reportingTime),
    index("sessions_serial").on(table.organizationId, table.serial),
    index("sessions_secondary_serial").on(table.organizationId, table.secondarySerial),
    index("sessions_reversed_serial").on(table.organizationId, table.reversedSerial),
    index("sessions_reversed_secondary_serial").on(table.organizationId, table.reversedSecondarySerial),
  ],
);

export const stepResults = mysqlTable(
  "step_results",
  {
    sessionId: defineIdColumn("session_id")
      .notNull()
      .references(() => sessions.id),
    stepKey: mysqlEnum("step_key", STEP_KEYS).notNull(),
    result: mysqlEnum("result", STEP_RESULTS),
    note: varchar("note", { length: 500 }).notNull(),
    subResults: json("sub_results").$type<SubResults>().notNull(),
    readings: defineReadingsColumn("readings").notNull(),
    recordedAt: defineTimeColumn("recorded_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.stepKey] })],
);

/** A declared photo. Its files exist when `uploadedAt` is set and `removedAt` is null. */
export const photos = mysqlTable(
  "photos",
  {
    sessionId: defineIdColumn("session_id")
      .notNull()
      .references(() => sessions.id),
    id: defineIdColumn("id").notNull(),
    lens: mysqlEnum("lens", LENSES).notNull(),
    takenAt: defineTimeColumn("taken_at").notNull(),
    uploadedAt: defineTimeColumn("uploaded_at"),
    /** Set when a manager removes the photo. It is then never requested or stored again. */
    removedAt: defineTimeColumn("removed_at"),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })],
);

/** Separate from `stores`, whose rows every foreign key check locks in shared mode. */
export const recordCounters = mysqlTable("record_counters", {
  storeId: defineIdColumn("store_id")
    .primaryKey()
    .references(() => stores.id),
  lastRecordNumber: int("last_record_number").notNull(),
});
