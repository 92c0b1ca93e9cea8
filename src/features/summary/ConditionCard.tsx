import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Divider, Icon, ListRow, SegmentedControl, type IconName } from "../../shared/components";
import { CONDITION_CHECK_KEYS, type ConditionCheckKey, type ConditionResult } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useSummaryStyles } from "./summaryStyles";

// A device with the owner's account lock on cannot be resold, so that check is always visible.
const [PRIMARY_KEY, ...SECONDARY_KEYS] = CONDITION_CHECK_KEYS;

const CONDITION_ICONS: Record<ConditionCheckKey, IconName> = {
  activationLock: "lock-open",
  carrierLock: "sim-card",
  screenGlass: "smartphone",
  housing: "phone-android",
  liquidDamage: "water-drop",
  batterySwelling: "battery-alert",
};

interface ConditionCardProps {
  conditionChecks: Session["conditionChecks"];
  onToggle(key: ConditionCheckKey, result: ConditionResult): void;
}

function ConditionRow({
  checkKey,
  conditionChecks,
  onToggle,
}: ConditionCardProps & { checkKey: ConditionCheckKey }): ReactNode {
  const { t } = useTranslation();
  const styles = useSummaryStyles();
  const { isNarrow } = useCompactLayout();
  const title = t(`record.condition.${checkKey}.title`);
  const control = (
    <SegmentedControl
      label={title}
      options={[
        { value: "pass", tone: "success", label: t(`record.condition.${checkKey}.pass`) },
        { value: "fail", tone: "danger", label: t(`record.condition.${checkKey}.fail`) },
      ]}
      value={conditionChecks[checkKey]}
      onChange={(result) => onToggle(checkKey, result)}
    />
  );
  return (
    <ListRow
      // Without the icon, the control fits beside the text on a narrow screen.
      icon={isNarrow ? undefined : CONDITION_ICONS[checkKey]}
      title={title}
      details={[t(`summary.conditionHint.${checkKey}`)]}
      trailing={<View style={styles.conditionControl}>{control}</View>}
    />
  );
}

export function ConditionCard(props: ConditionCardProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const checkedCount = SECONDARY_KEYS.filter((key) => props.conditionChecks[key] !== undefined).length;

  return (
    <Card variant="rows">
      <ConditionRow {...props} checkKey={PRIMARY_KEY} />
      <Divider />
      <ListRow
        icon={isNarrow ? undefined : "checklist"}
        title={t("summary.moreConditions")}
        details={[t("summary.moreConditionsDetail", { checkedCount, checkCount: SECONDARY_KEYS.length })]}
        trailing={<Icon name={isExpanded ? "expand-less" : "expand-more"} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        SECONDARY_KEYS.map((key) => (
          <Fragment key={key}>
            <Divider />
            <ConditionRow {...props} checkKey={key} />
          </Fragment>
        ))}
    </Card>
  );
}
