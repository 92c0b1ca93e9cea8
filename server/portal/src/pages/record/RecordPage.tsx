import { useEffect, useState, type ReactNode } from "react";
import { useParams, useSearchParams } from "react-router";
import { z } from "zod";
import { joinPhrases, SESSION_STATUS_LABELS } from "../../../../src/domain/labels.ts";
import { formatDateTime } from "../../../../src/domain/storeTime.ts";
import { hasErrorCode, type Schemas } from "../../api/client.ts";
import { useEvaluation } from "../../components/evaluation/useEvaluation.ts";
import { PageHeader } from "../../components/PageHeader.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { usePrintOnMount } from "../../hooks/usePrintOnMount.ts";
import { NotFoundPage } from "../../shell/NotFoundPage.tsx";
import { ConditionCard } from "./ConditionCard.tsx";
import { DetailsCard } from "./DetailsCard.tsx";
import { HistoryCard } from "./HistoryCard.tsx";
import { OtherEvaluationsCard } from "./OtherEvaluationsCard.tsx";
import { PhotosCard } from "./PhotosCard.tsx";
import classes from "./Record.module.css";
import { RecordActions } from "./RecordActions.tsx";
import { ReportFrame } from "./ReportFrame.tsx";
import { StepsCard } from "./StepsCard.tsx";
import { SummaryCard } from "./SummaryCard.tsx";

/** Prints once when the URL has `print`, and removes the parameter so that a reload or Back does not print again. */
function usePrintParameter(): void {
  const [searchParams, setSearchParams] = useSearchParams();
  const hasParameter = searchParams.has("print");
  const [wasPrintRequested] = useState(hasParameter);
  usePrintOnMount(wasPrintRequested);
  useEffect(() => {
    if (hasParameter) setSearchParams({}, { replace: true });
  }, [hasParameter, setSearchParams]);
}

function RecordContent({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  const { deviceLabel, recordNumber, status, reportingTime, store } = evaluation;
  const timeLabel = status === "in_progress" ? "Started" : SESSION_STATUS_LABELS[status];
  usePrintParameter();
  return (
    <ReportFrame evaluation={evaluation}>
      <PageHeader
        title={deviceLabel}
        description={joinPhrases([
          `No. ${recordNumber}`,
          `${timeLabel} ${formatDateTime(reportingTime, store.timeZone)}`,
        ])}
        actions={<RecordActions evaluation={evaluation} />}
      />
      <div className={classes.columns}>
        <div className={classes.column}>
          <SummaryCard evaluation={evaluation} />
          <OtherEvaluationsCard otherEvaluations={evaluation.otherEvaluations} />
          <StepsCard evaluation={evaluation} />
          <ConditionCard conditionChecks={evaluation.conditionChecks} />
        </div>
        <div className={classes.column}>
          <DetailsCard evaluation={evaluation} />
          <PhotosCard evaluation={evaluation} />
          <HistoryCard evaluation={evaluation} />
        </div>
      </div>
    </ReportFrame>
  );
}

function RecordLoader({ sessionId }: { sessionId: string }): ReactNode {
  const query = useEvaluation(sessionId);
  const isForbidden = hasErrorCode(query.error, "forbidden");
  return (
    <>
      {(!query.data || isForbidden) && (
        <PageHeader title="Record" description={isForbidden && "Technicians can open today’s evaluations only."} />
      )}
      <QueryState query={query}>{(evaluation) => <RecordContent evaluation={evaluation} />}</QueryState>
    </>
  );
}

export function RecordPage(): ReactNode {
  const { data: sessionId } = z.guid().safeParse(useParams().sessionId);
  return sessionId ? <RecordLoader key={sessionId} sessionId={sessionId} /> : <NotFoundPage />;
}
