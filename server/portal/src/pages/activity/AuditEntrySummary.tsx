import { Anchor } from "@mantine/core";
import {
  mdiAccountOutline,
  mdiCellphoneLink,
  mdiClipboardCheckOutline,
  mdiDownload,
  mdiHistory,
  mdiStorefrontOutline,
} from "@mdi/js";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { AUDIT_ACTION_LABELS } from "../../../../src/domain/auditActions.ts";
import type { Schemas } from "../../api/client.ts";
import { SummaryCell } from "../../components/SummaryCell.tsx";

const SUBJECT_ICONS: Record<string, string> = {
  pairing: mdiCellphoneLink,
  staff: mdiAccountOutline,
  store: mdiStorefrontOutline,
  session: mdiClipboardCheckOutline,
  export: mdiDownload,
};

export function AuditEntrySummary({ entry }: { entry: Schemas["AuditEntry"] }): ReactNode {
  const { action, subjectId, subjectLabel, description } = entry;
  const [subjectType = ""] = action.split(".");
  return (
    <SummaryCell
      icon={SUBJECT_ICONS[subjectType] ?? mdiHistory}
      title={AUDIT_ACTION_LABELS[action]}
      caption={
        <>
          {subjectType === "session" && subjectId ? (
            <Anchor component={Link} to={`/evaluations/${subjectId}`} inherit underline="always">
              {subjectLabel}
            </Anchor>
          ) : (
            subjectLabel
          )}
          {description && ` · ${description}`}
        </>
      }
    />
  );
}
