import type { DatabaseSync } from "node:sqlite";
import type { SessionDocument } from "../../src/shared/api/syncApi";
import type { RecordScope } from "../../src/shared/domain/pairing";
import type { Session } from "../../src/shared/domain/session";

export interface DeviceRecord extends Pick<Session, "syncState" | "syncErrorCode" | "recordNumber"> {
  document: SessionDocument;
  localPaths: (string | null)[];
}

export interface DeviceSnapshot {
  pairing: (RecordScope & { isRevoked: 0 | 1 }) | null;
  records: DeviceRecord[];
}

export const EMPTY_SNAPSHOT: DeviceSnapshot = { pairing: null, records: [] };

// Plain SQL, so that a fault in the repositories or in `buildSessionDocument` cannot affect the snapshot.
const SNAPSHOT_QUERY = `
  select json_object(
    'pairing', (select json_object('storeId', store_id, 'deviceId', device_id, 'isRevoked', is_revoked) from pairings),
    'records', json_group_array(json_object(
      'syncState', sync_state, 'syncErrorCode', sync_error_code, 'recordNumber', record_number,
      'localPaths', (select json_group_array(local_path) from photos where session_id = sessions.id),
      'document', json_object(
        'id', id, 'storeId', store_id, 'deviceId', device_id, 'revision', revision, 'technicianName', technician_name,
        'deviceLabel', device_label, 'evaluationTarget', evaluation_target, 'serial', serial,
        'secondarySerial', secondary_serial, 'customerRef', customer_ref, 'status', status,
        'cancelReason', cancel_reason, 'grade', grade, 'offerAmount', offer_amount, 'currency', currency,
        'conditionChecks', json(condition_checks), 'startedAt', started_at, 'completedAt', completed_at,
        'updatedAt', updated_at,
        'steps', (
          select json_group_array(json_object(
            'stepKey', step_key, 'result', result, 'note', note, 'subResults', json(sub_results),
            'readings', json(readings), 'recordedAt', recorded_at
          )) from step_results where session_id = sessions.id
        ),
        'photos', (
          select json_group_array(json_object('id', id, 'lens', lens, 'takenAt', taken_at))
          from photos where session_id = sessions.id
        )
      )
    ))
  ) from sessions`;

/** Orders the steps and photos, whose order has no meaning. */
export function sortDocument(document: SessionDocument): SessionDocument {
  return {
    ...document,
    steps: [...document.steps].sort((left, right) => (left.stepKey < right.stepKey ? -1 : 1)),
    photos: [...document.photos].sort((left, right) => (left.lens < right.lens ? -1 : 1)),
  };
}

/** Returns a function that reads the committed state, or null when no row has changed since its last call. */
export function createSnapshotReader(database: DatabaseSync) {
  const changeCountQuery = database.prepare("select total_changes()");
  let snapshotQuery: typeof changeCountQuery | undefined;
  let lastChangeCount = 0;

  return function readChangedSnapshot(): DeviceSnapshot | null {
    const changeCount = Number(changeCountQuery.get()?.[0]);
    if (database.isTransaction || changeCount === lastChangeCount) return null;
    lastChangeCount = changeCount;
    // The tables exist only after the first launch.
    snapshotQuery ??= database.prepare(SNAPSHOT_QUERY);
    const { pairing, records }: DeviceSnapshot = JSON.parse(String(snapshotQuery.get()?.[0]));
    return { pairing, records: records.map((record) => ({ ...record, document: sortDocument(record.document) })) };
  };
}

export function isInScope({ document }: DeviceRecord, { pairing }: DeviceSnapshot) {
  return document.storeId === pairing?.storeId && document.deviceId === pairing.deviceId;
}

export function listOpenRecords(snapshot: DeviceSnapshot) {
  return snapshot.records.filter((record) => isInScope(record, snapshot) && record.document.status === "in_progress");
}
