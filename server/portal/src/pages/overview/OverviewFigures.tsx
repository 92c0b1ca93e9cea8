import { Stack } from "@mantine/core";
import { mdiChartBar } from "@mdi/js";
import type { ReactNode } from "react";
import { describeGrade, STEP_LABELS } from "../../../../src/domain/labels.ts";
import type { CurrencyFormat } from "../../../../src/domain/money.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { CounterButton } from "../../components/states.tsx";
import { AlertsCard } from "./AlertsCard.tsx";
import { DailyCard } from "./DailyCard.tsx";
import classes from "./Overview.module.css";
import { ShareCard } from "./ShareCard.tsx";
import { TechnicianTable } from "./TechnicianTable.tsx";
import { Totals } from "./Totals.tsx";

const MAX_FAILED_STEP_COUNT = 5;

export function OverviewFigures({
  overview,
  store,
}: {
  overview: Schemas["Overview"];
  store: CurrencyFormat;
}): ReactNode {
  const { evaluations, completed, purchases, days, grades, failedSteps, technicians, alerts } = overview;
  if (evaluations.count === 0 && purchases.count === 0) {
    return (
      <Card>
        <StateMessage
          icon={mdiChartBar}
          title="No evaluations on these dates"
          description="Choose other dates, or pair a device at the Counter to start an evaluation."
          action={<CounterButton />}
        />
      </Card>
    );
  }
  return (
    <Stack className={classes.figures}>
      <Totals overview={overview} store={store} />
      <DailyCard days={days} />
      <div className={classes.breakdowns}>
        <ShareCard
          title="Grades"
          rows={grades.map((entry) => ({ label: describeGrade(entry.grade), figure: entry.evaluations }))}
          totalCount={completed.count}
          barColor="var(--color-primary)"
          emptyText="Grades appear once an evaluation is completed."
        />
        <ShareCard
          title="Most failed steps"
          rows={failedSteps
            .slice(0, MAX_FAILED_STEP_COUNT)
            .map((entry) => ({ label: STEP_LABELS[entry.stepKey], figure: entry.evaluations }))}
          totalCount={evaluations.count}
          barColor="var(--color-accent)"
          emptyText="No step failed on these dates."
        />
        <AlertsCard alerts={alerts} />
      </div>
      <TechnicianTable technicians={technicians} store={store} />
    </Stack>
  );
}
