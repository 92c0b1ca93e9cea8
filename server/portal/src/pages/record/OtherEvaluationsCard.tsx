import { Box, Text } from "@mantine/core";
import { mdiChevronRight } from "@mdi/js";
import type { ReactNode } from "react";
import { formatDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { GradeTile } from "../../components/evaluation/GradeTile.tsx";
import { RecordLink } from "../../components/evaluation/RecordLink.tsx";
import { Icon } from "../../components/Icon.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";
import printClasses from "./print.module.css";
import classes from "./Record.module.css";

const MAX_ROW_COUNT = 10;

/** Not printed: a report may go to a customer, and these records may concern other customers. */
export function OtherEvaluationsCard({
  otherEvaluations,
}: {
  otherEvaluations: Schemas["OtherEvaluation"][];
}): ReactNode {
  if (otherEvaluations.length === 0) return null;
  return (
    <Card
      title="Other evaluations of this device"
      actions={otherEvaluations.some(({ isPrevious }) => isPrevious) && <StatusPill status="previously_evaluated" />}
      pb="xs"
      className={printClasses.screenOnly}
    >
      <ul className={classes.list}>
        {otherEvaluations.slice(0, MAX_ROW_COUNT).map(({ id, day, storeName, grade, status, outcome }, index) => (
          <li key={index} className={classes.otherEvaluation}>
            <GradeTile evaluation={{ grade, status }} size={40} />
            <Box flex={1} miw={0}>
              <Text fw={600}>{id ? <RecordLink sessionId={id}>{formatDay(day)}</RecordLink> : formatDay(day)}</Text>
              <Text size="xs" c="dimmed">
                {storeName}
              </Text>
            </Box>
            <StatusPill status={outcome ?? status} />
            {id && <Icon path={mdiChevronRight} />}
          </li>
        ))}
      </ul>
      {otherEvaluations.length > MAX_ROW_COUNT && (
        <Text size="xs" c="dimmed" pb="xs">
          These are the latest {MAX_ROW_COUNT}. A search for the serial in Evaluations lists more.
        </Text>
      )}
    </Card>
  );
}
