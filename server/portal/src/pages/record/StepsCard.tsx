import { Text } from "@mantine/core";
import {
  mdiAxisArrow,
  mdiBattery70,
  mdiCameraOutline,
  mdiCellphoneScreenshot,
  mdiGestureTap,
  mdiGestureTapButton,
  mdiVolumeHigh,
  mdiWifi,
} from "@mdi/js";
import { Fragment, type ReactNode } from "react";
import { joinPhrases, STEP_LABELS } from "../../../../src/domain/labels.ts";
import { describeReadings } from "../../../../src/domain/labelsReadings.ts";
import { describeSubResults } from "../../../../src/domain/labelsSteps.ts";
import { STEP_KEYS, type StepKey } from "../../../../src/domain/session.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { IconTile } from "../../components/IconTile.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";
import printClasses from "./print.module.css";
import classes from "./Record.module.css";

const STEP_ICONS: Record<StepKey, string> = {
  display: mdiCellphoneScreenshot,
  touch: mdiGestureTap,
  battery: mdiBattery70,
  camera: mdiCameraOutline,
  audio: mdiVolumeHigh,
  motion: mdiAxisArrow,
  buttons: mdiGestureTapButton,
  connectivity: mdiWifi,
};

const RESULT_STATUSES = { pass: "pass", fail: "fail", na: "not_applicable" } as const;

function describePhotos([firstPhoto, secondPhoto]: Schemas["EvaluationPhoto"][]): string | undefined {
  if (secondPhoto) return "Front and rear photos";
  return firstPhoto && (firstPhoto.lens === "front" ? "Front photo" : "Rear photo");
}

/** Wraps `text` at its commas, so that a name such as "Side / power" stays on one line. */
function CommaList({ text }: { text: string }): ReactNode {
  return text.split(/(?<=,) /).map((item) => (
    <Fragment key={item}>
      <span className={classes.listItem}>{item}</span>{" "}
    </Fragment>
  ));
}

function StepRow({ stepKey, evaluation }: { stepKey: StepKey; evaluation: Schemas["Evaluation"] }): ReactNode {
  const {
    result,
    note = "",
    readings = {},
    subResults = {},
  } = evaluation.steps.find((step) => step.stepKey === stepKey) ?? {};
  return (
    <li className={classes.step}>
      <IconTile icon={STEP_ICONS[stepKey]} tone={result === "fail" ? "danger" : "neutral"} />
      <div className={classes.stepBody}>
        <div className={classes.stepHeading}>
          <Text fw={600}>{STEP_LABELS[stepKey]}</Text>
          {result ? (
            <StatusPill status={RESULT_STATUSES[result]} />
          ) : (
            <StatusPill status="not_checked" label="No result" />
          )}
        </div>
        <Text size="sm" dir="auto" className={classes.userText}>
          {note.trim()}
        </Text>
        <Text size="xs" c="dimmed">
          {joinPhrases([
            stepKey === "camera" && describePhotos(evaluation.photos),
            describeReadings(stepKey, readings),
          ])}
        </Text>
        <div className={classes.subResults}>
          {describeSubResults(stepKey, subResults).map(({ text, isFailure }) => (
            <span key={text} data-failure={isFailure}>
              <CommaList text={text} />
            </span>
          ))}
        </div>
      </div>
    </li>
  );
}

export function StepsCard({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  return (
    <Card py="xs" className={printClasses.breakable}>
      <ol className={classes.list} aria-label="Results">
        {STEP_KEYS.map((stepKey) => (
          <StepRow key={stepKey} stepKey={stepKey} evaluation={evaluation} />
        ))}
      </ol>
    </Card>
  );
}
