import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider, ListRow, STEP_ICONS } from "../../shared/components";
import { SUB_RESULT_KEYS_BY_STEP, type StepKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { SubResultRow } from "./SubResultRow";

/** Replaces a tool when another device is evaluated: it keeps the sub-results and reads nothing from the host. */
export function OtherDeviceTool({ session, stepKey }: { session: Session; stepKey: StepKey }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      <ListRow icon={STEP_ICONS[stepKey]} tone="info" title={session.deviceLabel} details={[t("tools.otherDevice")]} />
      {SUB_RESULT_KEYS_BY_STEP[stepKey]?.map((subResultKey) => (
        <Fragment key={subResultKey}>
          <Divider />
          <SubResultRow session={session} stepKey={stepKey} subResultKey={subResultKey} />
        </Fragment>
      ))}
    </Card>
  );
}
