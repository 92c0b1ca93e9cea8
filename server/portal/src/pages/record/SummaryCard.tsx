import { Alert, Group, Stack } from "@mantine/core";
import { mdiInformationOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { describeGrade, describeOutcome, SESSION_STATUS_LABELS } from "../../../../src/domain/labels.ts";
import { describeResultCounts } from "../../../../src/domain/labelsSteps.ts";
import { formatMoney } from "../../../../src/domain/money.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { GradeTile } from "../../components/evaluation/GradeTile.tsx";
import { Icon } from "../../components/Icon.tsx";
import textClasses from "../../theme/text.module.css";
import { Field } from "./Field.tsx";
import printClasses from "./print.module.css";
import classes from "./Record.module.css";

function listNotices({
  status,
  cancelReason,
  voidReason,
  evaluationTarget,
  hasClockSkew,
}: Schemas["Evaluation"]): string[] {
  return [
    status === "cancelled" && `Cancelled: ${cancelReason}`,
    voidReason !== null && `Voided: ${voidReason}`,
    evaluationTarget === "other_device" &&
      "Another device was used to record this evaluation, so it has no readings from the device above.",
    hasClockSkew && "Device clock was off. This record is filed under the time it was received.",
  ].filter((notice) => notice !== false);
}

export function SummaryCard({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  const { store, status, grade, offerAmount, outcome, amountPaid, steps } = evaluation;
  return (
    <Card>
      <Stack gap="sm">
        <Group gap="md" wrap="nowrap" align="start">
          <GradeTile evaluation={evaluation} size={64} />
          <dl className={`${classes.figures} ${textClasses.overlineTerms}`}>
            {grade && (
              <Field label="Assessment" className={printClasses.printOnly}>
                {describeGrade(grade)}
              </Field>
            )}
            {offerAmount === null ? (
              <Field label="Status">{SESSION_STATUS_LABELS[status]}</Field>
            ) : (
              <Field label="Offer">{formatMoney(offerAmount, store)}</Field>
            )}
            <Field label="Results">{describeResultCounts(steps) || "None"}</Field>
            <Field label="Outcome">
              {outcome ? describeOutcome({ kind: outcome, amountPaid }, store) : "Not recorded"}
            </Field>
          </dl>
        </Group>
        {listNotices(evaluation).map((notice) => (
          <Alert
            key={notice}
            role="note"
            color="neutral"
            icon={<Icon path={mdiInformationOutline} />}
            className={classes.userText}
          >
            {notice}
          </Alert>
        ))}
      </Stack>
    </Card>
  );
}
