import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, Divider, IconTile, ListRow, STEP_ICONS } from "../../shared/components";
import { SUB_RESULT_KEYS_BY_STEP, type StepKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useStepStyles } from "./stepStyles";
import { SubResultRow } from "./SubResultRow";

/** Replaces a tool when another device is evaluated: it keeps the sub-results and reads nothing from the host. */
export function OtherDeviceTool({ session, stepKey }: { session: Session; stepKey: StepKey }): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const { isShort } = useCompactLayout();
  const subResultKeys = SUB_RESULT_KEYS_BY_STEP[stepKey] ?? [];

  if (subResultKeys.length === 0 && !isShort) {
    return (
      <Card style={styles.otherDeviceCard}>
        <IconTile icon={STEP_ICONS[stepKey]} tone="info" size="large" />
        <View accessible style={styles.heading}>
          <AppText variant="heading" align="center">
            {session.deviceLabel}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t("tools.otherDevice")}
          </AppText>
        </View>
      </Card>
    );
  }
  return (
    <Card variant="rows">
      <ListRow icon={STEP_ICONS[stepKey]} tone="info" title={session.deviceLabel} details={[t("tools.otherDevice")]} />
      {subResultKeys.map((subResultKey) => (
        <Fragment key={subResultKey}>
          <Divider />
          <SubResultRow session={session} stepKey={stepKey} subResultKey={subResultKey} />
        </Fragment>
      ))}
    </Card>
  );
}
