import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText, getStatusAppearance, SegmentedControl } from "../../shared/components";
import { SUB_RESULTS, type StepKey, type SubResultKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { useTheme } from "../../shared/theme";
import { useStepStyles } from "./stepStyles";
import { useSubResult } from "./useSubResult";

interface SubResultRowProps {
  session: Session;
  stepKey: StepKey;
  subResultKey: SubResultKey;
  detail?: string;
  /** Highlights `detail` as something that the device did, such as a detected press. */
  isDetailHighlighted?: boolean;
  leading?: ReactNode;
}

/** Unlike in a `ListRow`, `leading` stays beside the text when the control wraps, and the control gets the full width. */
export function SubResultRow({
  session,
  stepKey,
  subResultKey,
  detail,
  isDetailHighlighted = false,
  leading,
}: SubResultRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const { sizes } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { subResult, toggleSubResult } = useSubResult(session, stepKey, subResultKey);
  const title = t(`status.subResultName.${subResultKey}`);
  const kind = stepKey === "buttons" ? "buttonResult" : "subResult";
  const options = SUB_RESULTS.map((value) => ({ value, ...getStatusAppearance({ kind, value }, t) }));
  // A fixed basis makes all rows of a card wrap together, whatever the length of their texts.
  const flexBasis = (leading ? styles.subResultLeading.width : 0) + sizes.rowTextMinWidth * fontScale;

  return (
    <View style={styles.subResultRow}>
      <View style={[styles.subResultLabel, { flexBasis }]}>
        {leading ? <View style={styles.subResultLeading}>{leading}</View> : null}
        <View accessible style={styles.subResultText}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail !== undefined && (
            <AppText
              variant={isDetailHighlighted ? "controlLabel" : "caption"}
              color={isDetailHighlighted ? "info" : "textSecondary"}
            >
              {detail}
            </AppText>
          )}
        </View>
      </View>
      <SegmentedControl label={title} options={options} value={subResult} onChange={toggleSubResult} />
    </View>
  );
}
