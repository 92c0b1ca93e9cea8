import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import type { Session } from "../../shared/domain/session";
import { useDialog } from "../../shared/hooks/useDialog";
import { usePreferences } from "../../shared/hooks/usePreferences";

export function useStepMenu({ id: sessionId, deviceLabel }: Session): () => Promise<void> {
  const { t } = useTranslation();
  const { showActionSheet } = useDialog();
  const navigation = useAppNavigation();
  const { areControlsAtTop, updatePreferences } = usePreferences();

  return async function openMenu() {
    const choice = await showActionSheet({
      title: deviceLabel,
      actions: [
        { value: "editDetails", icon: "edit", label: t("steps.menu.editDetails") },
        areControlsAtTop
          ? { value: "moveControls", icon: "vertical-align-bottom", label: t("steps.menu.controlsToBottom") }
          : { value: "moveControls", icon: "vertical-align-top", label: t("steps.menu.controlsToTop") },
        { value: "cancelSession", icon: "block", label: t("summary.cancel.title"), isDestructive: true },
      ],
    });
    if (choice === "editDetails") {
      navigation.navigate("EditDetails", { sessionId });
    } else if (choice === "moveControls") {
      updatePreferences({ areControlsAtTop: !areControlsAtTop });
    } else if (choice === "cancelSession") {
      navigation.navigate("CancelSession", { sessionId });
    }
  };
}
