import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  customType,
  date,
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
import { OUTCOME_KINDS } from "../../domain/annotationSchemas.ts";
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

/** Returns the bit of `stepKey` in `sessions.failedStepMask`. */
export function getStepBit(stepKey: StepKey): number {
  return 1 << STEP_KEYS.indexOf(stepKey);
}

const FAILED_STEP_MASK_SQL = sql.raw(
  STEP_KEYS.map((stepKey) => `${getStepBit(stepKey)} * json_contains(failed_step_keys, '"${stepKey}"')`).join(" + "),
);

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
    reversedCustomerRef: varchar("reversed_customer_ref", { length: 40 }).generatedAlwaysAs(
      sql`reverse(\`customer_ref\`)`,
    ),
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
    /** `failedStepKeys` in a form that an index can hold. Stored, because MySQL cannot skip-scan a virtual column. */
    failedStepMask: tinyint("failed_step_mask", { unsigned: true }).generatedAlwaysAs(FAILED_STEP_MASK_SQL, {
      mode: "stored",
    }),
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
    /** Derived from photos: one is declared, and neither uploaded nor removed. */
    hasMissingPhotos: boolean("has_missing_photos").notNull().default(false),
    // The next three columns copy the session's latest row in outcomes.
    outcome: mysqlEnum("outcome", OUTCOME_KINDS),
    amountPaid: int("amount_paid"),
    purchaseDate: date("purchase_date", { mode: "string" }),
    // The next two columns copy the latest row for each field in serial_corrections.
    correctedSerial: varchar("corrected_serial", { length: 20 }),
    correctedSecondarySerial: varchar("corrected_secondary_serial", { length: 20 }),
    isSerialMissing: boolean("is_serial_missing").generatedAlwaysAs(
      sql`coalesce(\`serial\`, \`secondary_serial\`, \`corrected_serial\`, \`corrected_secondary_serial\`) is null`,
    ),
  },
  (table) => [
    unique("sessions_store_record_number").on(table.storeId, table.recordNumber),
    index("sessions_store_device").on(table.storeId, table.deviceId, table.recordNumber),
    // Filters. Each index continues in list order; the columns after `id` are only tested.
    index("sessions_store_time").on(table.storeId, table.reportingTime, table.id, table.failedStepMask),
    index("sessions_store_state").on(
      table.storeId,
      table.status,
      table.outcome,
      table.reportingTime,
      table.id,
      table.failedStepMask,
    ),
    index("sessions_store_grade").on(
      table.storeId,
      table.grade,
      table.reportingTime,
      table.id,
      table.status,
      table.failedStepMask,
    ),
    index("sessions_store_technician").on(table.storeId, table.technicianName, table.reportingTime),
    index("sessions_store_missing_serial").on(
      table.storeId,
      table.isSerialMissing,
      table.reportingTime,
      table.id,
      table.outcome,
    ),
    index("sessions_store_missing_photos").on(table.storeId, table.hasMissingPhotos, table.reportingTime),
    index("sessions_store_purchase_date").on(table.storeId, table.purchaseDate, table.reportingTime),
    // Not in list order: it serves only a failed-step filter with few matches, which are then sorted.
    index("sessions_store_failed_steps").on(
      table.storeId,
      table.failedStepMask,
      table.grade,
      table.status,
      table.outcome,
      table.reportingTime,
    ),
    // Search.
    index("sessions_device_label").on(
      table.organizationId,
      table.deviceLabel,
      table.reportingTime,
      table.id,
      table.storeId,
    ),
    index("sessions_customer_ref").on(table.organizationId, table.customerRef),
    index("sessions_reversed_customer_ref").on(table.organizationId, table.reversedCustomerRef),
    index("sessions_reversed_serial").on(table.organizationId, table.reversedSerial),
    index("sessions_reversed_secondary_serial").on(table.organizationId, table.reversedSecondarySerial),
  ],
);

export type SessionRow = typeof sessions.$inferSelect;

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
