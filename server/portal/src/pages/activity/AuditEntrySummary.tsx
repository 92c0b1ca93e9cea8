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
import { IconTile } from "../../components/IconTile.tsx";
import { SummaryCell } from "../../components/SummaryCell.tsx";

const SUBJECT_TILES: Record<string, ReactNode> = {
  pairing: <IconTile icon={mdiCellphoneLink} tone="info" />,
  staff: <IconTile icon={mdiAccountOutline} tone="warning" />,
  store: <IconTile icon={mdiStorefrontOutline} tone="warning" />,
  session: <IconTile icon={mdiClipboardCheckOutline} tone="success" />,
  export: <IconTile icon={mdiDownload} tone="neutral" />,
};

export function AuditEntrySummary({ entry }: { entry: Schemas["AuditEntry"] }): ReactNode {
  const { action, subjectId, subjectLabel, description } = entry;
  const [subjectType = ""] = action.split(".");
  return (
    <SummaryCell
      tile={SUBJECT_TILES[subjectType] ?? <IconTile icon={mdiHistory} tone="neutral" />}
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
