import { Box, Group, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { describeGrade, joinPhrases } from "../../../../src/domain/labels.ts";
import { describeFailedSteps, describeResultCounts } from "../../../../src/domain/labelsSteps.ts";
import { STEP_KEYS } from "../../../../src/domain/session.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { MissingPhotosPill } from "../../components/evaluation/MissingPhotosPill.tsx";
import { RecordLink } from "../../components/evaluation/RecordLink.tsx";
import { STATUSES } from "../../components/statuses.ts";
import { StatusPill } from "../../components/StatusPill.tsx";
import { WarningAlert } from "../../components/WarningAlert.tsx";
import classes from "./Counter.module.css";
import { EvaluationActions } from "./EvaluationActions.tsx";

export function EvaluationCard({ evaluation }: { evaluation: Schemas["CounterEvaluation"] }): ReactNode {
  const { id, recordNumber, deviceLabel, status, grade, outcome, steps } = evaluation;
  const isInProgress = status === "in_progress";
  const results = STEP_KEYS.map((stepKey) => steps.find((step) => step.stepKey === stepKey)?.result ?? null);
  const currentStepIndex = results.indexOf(null);
  const failedStepKeys = steps.filter(({ result }) => result === "fail").map(({ stepKey }) => stepKey);
  const caption = joinPhrases([
    `No. ${recordNumber}`,
    grade ? describeGrade(grade) : evaluation.technicianName,
    isInProgress && (currentStepIndex === -1 ? "grading" : `step ${currentStepIndex + 1} of ${STEP_KEYS.length}`),
    describeFailedSteps(failedStepKeys) || (!isInProgress && describeResultCounts(steps)),
  ]);

  return (
    <Card className={classes.evaluationCard}>
      <Stack component="article" aria-label={`No. ${recordNumber}`} gap="sm">
        <Group justify="space-between" gap="xs">
          <Box flex="1 1 15rem" miw={0}>
            <Title order={3} fz="lg">
              <RecordLink sessionId={id}>{deviceLabel}</RecordLink>
            </Title>
            <Text size="sm" c="dimmed">
              {caption}
            </Text>
          </Box>
          <Group gap="xs">
            {status !== "completed" && !outcome && <StatusPill status={status} />}
            {evaluation.isPairingActive && (!isInProgress || outcome) && <StatusPill status="pairing_active" />}
            <MissingPhotosPill
              receivedCount={evaluation.receivedPhotoCount}
              expectedCount={evaluation.expectedPhotoCount}
            />
            {evaluation.isFullySynced && <StatusPill status="fully_synced" />}
            {outcome && <StatusPill status={outcome} />}
          </Group>
        </Group>
        <div className={classes.progress} role="img" aria-label={describeResultCounts(steps) || "No results yet"}>
          {results.map((result, index) => (
            <span key={index} data-result={result} />
          ))}
        </div>
        {evaluation.hasPreviousEvaluations && (
          // A positioned alert would cover the link's hit area.
          <WarningAlert pos="static" role="note" icon={STATUSES.previously_evaluated.icon} py="xs">
            Seen before. Open for details.
          </WarningAlert>
        )}
        {!isInProgress && <EvaluationActions evaluation={evaluation} />}
      </Stack>
    </Card>
  );
}
