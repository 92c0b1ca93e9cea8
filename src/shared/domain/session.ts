import type { components } from "../api/schema.generated";
import type { ErrorCode } from "./appError";
import type {
  ConditionCheckKey,
  ConditionResult,
  EvaluationTarget,
  Grade,
  Lens,
  Result,
  SessionStatus,
  StepKey,
  SubResult,
  SubResultKey,
  SyncState,
} from "./enums";
import type { CurrencyUnit } from "./money";
import type { RecordScope } from "./pairing";

type Schemas = components["schemas"];

export interface ReadingsByStep {
  display: Schemas["DisplayReadings"];
  touch: Schemas["TouchReadings"];
  battery: Schemas["BatteryReadings"];
  camera: Schemas["CameraReadings"];
  audio: Schemas["AudioReadings"];
  motion: Schemas["MotionReadings"];
  buttons: Schemas["ButtonsReadings"];
  connectivity: Schemas["ConnectivityReadings"];
}

export interface StepResult<Key extends StepKey = StepKey> {
  stepKey: Key;
  result: Result | null;
  note: string;
  subResults: Partial<Record<SubResultKey, SubResult>>;
  readings: ReadingsByStep[Key];
  recordedAt: string;
}

export interface Photo {
  id: string;
  sessionId: string;
  lens: Lens;
  /** Null when only the server has the file. */
  localPath: string | null;
  remotePath: string | null;
  takenAt: string;
}

export interface DeviceDetails {
  technicianName: string;
  deviceLabel: string;
  serial: string | null;
  secondarySerial: string | null;
  customerRef: string | null;
}

/** The editable fields. Each change raises the revision and is uploaded. */
export interface SessionContent extends DeviceDetails {
  status: SessionStatus;
  cancelReason: string | null;
  grade: Grade | null;
  /** In minor units. Set on completion. */
  offerAmount: number | null;
  conditionChecks: Partial<Record<ConditionCheckKey, ConditionResult>>;
  /** The time of completion or cancellation. */
  completedAt: string | null;
  steps: StepResult[];
  photos: Photo[];
}

/** State of an open session that survives a restart but is never uploaded. */
export interface SessionDraft {
  offerText: string;
  cancelReasonText: string;
  /** The step on screen. It stays set only when the app is terminated there. */
  activeStepKey: StepKey | null;
  /** Lenses whose photo was dropped because its file disappeared before the upload. */
  droppedPhotoLenses: Lens[];
}

export interface SessionSyncStatus {
  syncState: SyncState;
  syncErrorCode: ErrorCode | null;
  /** Consecutive failed uploads of the current revision. */
  failureCount: number;
  nextRetryAt: string | null;
  syncedAt: string | null;
}

export interface Session extends RecordScope, CurrencyUnit, SessionContent, SessionDraft, SessionSyncStatus {
  id: string;
  revision: number;
  /** Assigned by the server on first receipt. */
  recordNumber: number | null;
  evaluationTarget: EvaluationTarget;
  startedAt: string;
  updatedAt: string;
}

export type SessionListItem = Omit<Session, "steps" | "photos">;

export interface UnsyncedCounts {
  /** Records of the current scope that the server lacks in whole or in part. */
  unsyncedCount: number;
  /** Unsynced records of another store or device identifier. */
  outOfScopeCount: number;
}

export interface SessionCounts extends UnsyncedCounts {
  todayCount: number;
  hasLocalSessions: boolean;
}
