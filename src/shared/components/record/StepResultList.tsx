import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card, Divider, Icon, ListRow, STEP_ICONS } from "..";
import type { StepKey } from "../../domain/enums";
import type { RecordViewModel, StepViewModel } from "../../record/recordViewModel";
import { useTheme } from "../../theme";
import { useRecordStyles } from "./recordStyles";
import { ResultPill } from "./ResultPill";

/** Each phrase is its own text, so that a line breaks between phrases rather than within one. */
function Readings({ phrases }: { phrases: string[] }): ReactNode {
  const styles = useRecordStyles();
  return (
    <View style={styles.readings}>
      {phrases.map((phrase, index) => (
        <AppText key={phrase} variant="caption" color="textSecondary" style={styles.reading}>
          {index < phrases.length - 1 ? `${phrase}\u00A0·` : phrase}
        </AppText>
      ))}
    </View>
  );
}

function StepResultRow({ step, onPress }: { step: StepViewModel; onPress?: () => void }): ReactNode {
  const styles = useRecordStyles();
  const { sizes } = useTheme();
  const status = (
    <View style={styles.stepStatus}>
      <ResultPill result={step.result} />
      {onPress && <Icon name="chevron-right" size={sizes.iconMedium} color="textSecondary" />}
    </View>
  );
  return (
    // A screen reader reads a read-only row as one element, as it does a pressable one.
    <View accessible={onPress === undefined}>
      <ListRow title={step.title} icon={STEP_ICONS[step.stepKey]} status={status} onPress={onPress}>
        {step.note !== "" && <AppText variant="caption">{step.note}</AppText>}
        {step.subResultGroups.map(({ subResult, text }) =>
          subResult === "fail" ? (
            <AppText key={text} variant="controlLabel" color="danger">
              {text}
            </AppText>
          ) : (
            <AppText key={text} variant="caption" color="textSecondary">
              {text}
            </AppText>
          ),
        )}
        <Readings phrases={step.readings} />
      </ListRow>
    </View>
  );
}

interface StepResultListProps {
  record: RecordViewModel;
  onOpenStep?(stepKey: StepKey): void;
}

export function StepResultList({ record, onOpenStep }: StepResultListProps): ReactNode {
  return (
    <Card variant="rows">
      {record.steps.map((step, index) => (
        <Fragment key={step.stepKey}>
          {index > 0 && <Divider />}
          <StepResultRow step={step} onPress={onOpenStep && (() => onOpenStep(step.stepKey))} />
        </Fragment>
      ))}
    </Card>
  );
}
