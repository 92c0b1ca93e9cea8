import { Button } from "@mantine/core";
import { mdiCheck, mdiClose, mdiPencilOutline, mdiPrinterOutline, mdiTagOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { Link } from "react-router";
import type { Schemas } from "../../api/client.ts";
import { LabelDialog } from "../../components/evaluation/LabelDialog.tsx";
import { getOutcomeActionLabel, OutcomeDialog } from "../../components/evaluation/OutcomeDialog.tsx";
import { useRecordOutcome } from "../../components/evaluation/useRecordOutcome.ts";
import { Icon } from "../../components/Icon.tsx";
import { showError } from "../../components/notifications.tsx";
import { useDialogState } from "../../session/drafts.ts";
import classes from "./Counter.module.css";
import { EvaluationDialogLoader } from "./EvaluationDialogLoader.tsx";

export function EvaluationActions({ evaluation }: { evaluation: Schemas["CounterEvaluation"] }): ReactNode {
  const { id, recordNumber, status, outcome } = evaluation;
  const [dialogName, setDialogName] = useDialogState<"outcome" | "label" | null>(`counter-${id}`, null);
  const recordOutcome = useRecordOutcome(evaluation);
  const closeDialog = () => setDialogName(null);
  const OpenDialog = dialogName === "label" ? LabelDialog : OutcomeDialog;
  const isAwaitingOutcome = status === "completed" && outcome === null;

  return (
    <div className={classes.actions}>
      <div className={classes.actionGroup}>
        <Button
          variant={isAwaitingOutcome ? "filled" : "default"}
          leftSection={<Icon path={isAwaitingOutcome ? mdiCheck : mdiPencilOutline} />}
          onClick={() => setDialogName("outcome")}
        >
          {isAwaitingOutcome ? "Purchased" : getOutcomeActionLabel(evaluation)}
        </Button>
        {isAwaitingOutcome && (
          <Button
            variant="default"
            leftSection={<Icon path={mdiClose} />}
            loading={recordOutcome.isPending}
            onClick={() => recordOutcome.mutate({ kind: "declined" }, { onError: showError })}
          >
            Declined
          </Button>
        )}
      </div>
      <div className={classes.actionGroup}>
        <Button variant="default" leftSection={<Icon path={mdiTagOutline} />} onClick={() => setDialogName("label")}>
          Label
        </Button>
        <Button
          component={Link}
          to={`/evaluations/${id}?print`}
          variant="default"
          leftSection={<Icon path={mdiPrinterOutline} />}
        >
          Report
        </Button>
      </div>
      {dialogName && (
        <EvaluationDialogLoader sessionId={id} title={`No. ${recordNumber}`} onClose={closeDialog}>
          {(record) => <OpenDialog evaluation={record} onClose={closeDialog} />}
        </EvaluationDialogLoader>
      )}
    </div>
  );
}
