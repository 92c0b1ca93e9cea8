import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getStatusAppearance, ListRow, SegmentedControl } from "../../shared/components";
import { SUB_RESULTS, type StepKey, type SubResultKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { useSubResult } from "./useSubResult";

interface SubResultRowProps {
  session: Session;
  stepKey: StepKey;
  subResultKey: SubResultKey;
  detail?: string;
  leading?: ReactNode;
}

export function SubResultRow({ session, stepKey, subResultKey, detail, leading }: SubResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { subResult, toggleSubResult } = useSubResult(session, stepKey, subResultKey);
  const title = t(`status.subResultName.${subResultKey}`);
  const kind = stepKey === "buttons" ? "buttonResult" : "subResult";
  const options = SUB_RESULTS.map((value) => ({ value, ...getStatusAppearance({ kind, value }, t) }));

  return (
    <ListRow
      title={title}
      details={detail === undefined ? [] : [detail]}
      leading={leading}
      trailing={<SegmentedControl label={title} options={options} value={subResult} onChange={toggleSubResult} />}
    />
  );
}
