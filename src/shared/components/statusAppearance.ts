import type { TFunction } from "i18next";
import type { Grade, Result, SessionStatus, StepKey, SubResult, SyncState } from "../domain/enums";
import type { Tone } from "../theme";
import type { IconName } from "./Icon";

export type Status =
  | { kind: "result"; value: Result }
  | { kind: "subResult" | "buttonResult"; value: SubResult }
  | { kind: "sync"; value: SyncState }
  | { kind: "session"; value: SessionStatus };

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_STYLES: Record<Status["value"], Omit<StatusAppearance, "label">> = {
  pass: { tone: "success", icon: "check" },
  fail: { tone: "danger", icon: "close" },
  na: { tone: "neutral", icon: "remove" },
  absent: { tone: "neutral", icon: "remove" },
  local: { tone: "neutral", icon: "smartphone" },
  pending: { tone: "warning", icon: "cloud-upload" },
  synced: { tone: "success", icon: "cloud-done" },
  failed: { tone: "danger", icon: "cloud-off" },
  in_progress: { tone: "info", icon: "timelapse" },
  completed: { tone: "success", icon: "check" },
  cancelled: { tone: "neutral", icon: "block" },
};

export const GRADE_TONES: Record<Grade, Tone> = {
  A: "success",
  B: "info",
  C: "warning",
  D: "warning",
  parts: "danger",
};

export const STEP_ICONS: Record<StepKey, IconName> = {
  display: "screenshot",
  touch: "touch-app",
  battery: "battery-5-bar",
  camera: "photo-camera",
  audio: "volume-up",
  motion: "screen-rotation",
  buttons: "radio-button-checked",
  connectivity: "wifi",
};

function getStatusLabel({ kind, value }: Status, t: TFunction): string {
  switch (kind) {
    case "result":
      return t(`status.result.${value}`);
    case "subResult":
    case "buttonResult":
      return t(`status.${kind}.${value}`);
    case "sync":
      return t(`status.sync.${value}`);
    case "session":
      return t(`status.session.${value}`);
  }
}

/** The single mapping from a status to its color, icon and label. */
export function getStatusAppearance(status: Status, t: TFunction): StatusAppearance {
  return { ...STATUS_STYLES[status.value], label: getStatusLabel(status, t) };
}
