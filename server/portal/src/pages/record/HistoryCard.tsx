import { Checkbox, Stack, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { joinPhrases } from "../../../../src/domain/labels.ts";
import { formatDateTime, formatTime, getStoreDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { CommentForm } from "./CommentForm.tsx";
import printClasses from "./print.module.css";
import classes from "./Record.module.css";

/** Omits the date of an event on the record's own day. */
function formatEventTime(time: string, { reportingTime, store: { timeZone } }: Schemas["Evaluation"]): string {
  const isSameDay = getStoreDay(time, timeZone) === getStoreDay(reportingTime, timeZone);
  return isSameDay ? formatTime(time, timeZone) : formatDateTime(time, timeZone);
}

export function HistoryCard({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  const { id, history } = evaluation;
  const [shouldPrintComments, setShouldPrintComments] = useState(false);
  return (
    <Card title="History" className={printClasses.breakable}>
      <ol className={classes.history} aria-label="History">
        {history.map(({ kind, title, reason, attribution, time }, index) => (
          <li
            key={index}
            data-kind={kind}
            className={kind === "comment" && !shouldPrintComments ? printClasses.screenOnly : undefined}
          >
            <Text size="sm" dir="auto" className={classes.userText}>
              {reason ? `${title}: ${reason}` : title}
            </Text>
            <Text size="xs" c="dimmed">
              {joinPhrases([
                kind === "comment" ? `Comment by ${attribution}` : attribution,
                formatEventTime(time, evaluation),
              ])}
            </Text>
          </li>
        ))}
      </ol>
      <Stack gap="sm" mt="md" className={printClasses.screenOnly}>
        <CommentForm sessionId={id} />
        {history.some(({ kind }) => kind === "comment") && (
          <Checkbox
            size="sm"
            label="Include comments in the printed report"
            checked={shouldPrintComments}
            onChange={(event) => setShouldPrintComments(event.currentTarget.checked)}
          />
        )}
      </Stack>
    </Card>
  );
}
