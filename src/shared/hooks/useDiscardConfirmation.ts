import { useTranslation } from "react-i18next";
import type { DialogOptions } from "../../store/dialogStore";
import { useDialog } from "./useDialog";

type DiscardPrompt = Pick<DialogOptions, "tone" | "title" | "message">;

/** Returns a function that asks whether to discard unsaved text. A dismissal resolves to false. */
export function useDiscardConfirmation(): (prompt: DiscardPrompt) => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog } = useDialog();

  return async (prompt) => {
    const choice = await showDialog({
      ...prompt,
      icon: "edit-off",
      actions: [
        { value: "discard", label: t("common.discard"), variant: "secondary" },
        { value: "keep", label: t("common.keepEditing") },
      ],
    });
    return choice === "discard";
  };
}
