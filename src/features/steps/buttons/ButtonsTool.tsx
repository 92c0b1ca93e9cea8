import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, Divider } from "../../../shared/components";
import { BUTTON_SUB_RESULT_KEYS, type SubResultKey } from "../../../shared/domain/enums";
import type { StepToolProps } from "../stepToolProps";
import { SubResultRow } from "../SubResultRow";
import { useButtonPresses } from "./useButtonPresses";

export function ButtonsTool({ session, buffer }: StepToolProps<"buttons">): ReactNode {
  const { t } = useTranslation();
  const { isAvailable, getPressCount } = useButtonPresses(buffer);

  function describePresses(button: SubResultKey): string | undefined {
    const count = getPressCount(button);
    if (count > 0) {
      return t(button === "silentSwitch" ? "tools.buttons.toggleCount" : "tools.buttons.pressCount", { count });
    }
    // Only iOS reports the silent switch, so only the volume rows have a waiting text.
    if (button === "volumeUp" || button === "volumeDown") {
      return t(isAvailable ? "tools.buttons.waiting" : "tools.unknown");
    }
    return undefined;
  }

  return (
    <>
      {!isAvailable && (
        <Banner
          tone="neutral"
          icon="info-outline"
          title={t("tools.buttons.unavailableTitle")}
          message={t("tools.buttons.unavailableMessage")}
        />
      )}
      <Card variant="rows">
        {BUTTON_SUB_RESULT_KEYS.map((button, index) => (
          <Fragment key={button}>
            {index > 0 && <Divider />}
            <SubResultRow
              session={session}
              stepKey="buttons"
              subResultKey={button}
              detail={describePresses(button)}
              isDetailHighlighted={getPressCount(button) > 0}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
