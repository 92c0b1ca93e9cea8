import {
  mdiAccountOffOutline,
  mdiAlertOutline,
  mdiCancel,
  mdiCheck,
  mdiClockAlertOutline,
  mdiClose,
  mdiCloudUploadOutline,
  mdiEmailOutline,
  mdiHistory,
  mdiLinkVariant,
  mdiLinkVariantOff,
  mdiMinus,
  mdiProgressClock,
  mdiShieldCheckOutline,
  mdiSwapHorizontal,
} from "@mdi/js";
import { STEP_RESULT_LABELS } from "../../../src/domain/labelsSteps.ts";
import type { Tone } from "../theme/theme.ts";

/** The one mapping from a status to its color, icon and label. */
export const STATUSES = {
  pass: { tone: "success", icon: mdiCheck, label: STEP_RESULT_LABELS.pass },
  fail: { tone: "danger", icon: mdiClose, label: STEP_RESULT_LABELS.fail },
  not_applicable: { tone: "neutral", icon: mdiMinus, label: STEP_RESULT_LABELS.na },
  not_checked: { tone: "neutral", icon: mdiMinus, label: "Not checked" },

  in_progress: { tone: "info", icon: mdiProgressClock, label: "In progress" },
  completed: { tone: "success", icon: mdiCheck, label: "Completed" },
  cancelled: { tone: "neutral", icon: mdiCancel, label: "Cancelled" },

  fully_synced: { tone: "success", icon: mdiShieldCheckOutline, label: "Record saved" },
  photos_missing: { tone: "warning", icon: mdiCloudUploadOutline, label: "Photos missing" },
  pairing_active: { tone: "warning", icon: mdiLinkVariant, label: "Still paired" },
  previously_evaluated: { tone: "warning", icon: mdiHistory, label: "Seen before" },

  purchased: { tone: "success", icon: mdiCheck, label: "Purchased" },
  declined: { tone: "neutral", icon: mdiClose, label: "Declined" },
  voided: { tone: "neutral", icon: mdiCancel, label: "Voided" },

  paired: { tone: "success", icon: mdiLinkVariant, label: "Paired" },
  unpaired: { tone: "neutral", icon: mdiLinkVariantOff, label: "Unpaired" },
  replaced: { tone: "neutral", icon: mdiSwapHorizontal, label: "Paired again" },
  expired: { tone: "neutral", icon: mdiClockAlertOutline, label: "Expired" },
  revoked: { tone: "danger", icon: mdiCancel, label: "Revoked" },

  active: { tone: "success", icon: mdiCheck, label: "Active" },
  invited: { tone: "info", icon: mdiEmailOutline, label: "Invited" },
  invitation_expired: { tone: "warning", icon: mdiAlertOutline, label: "Invitation expired" },
  deactivated: { tone: "neutral", icon: mdiAccountOffOutline, label: "Deactivated" },
} satisfies Record<string, { tone: Tone; icon: string; label: string }>;

export type Status = keyof typeof STATUSES;
