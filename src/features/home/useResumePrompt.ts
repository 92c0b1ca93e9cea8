import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import type { Session } from "../../shared/domain/session";
import { useDialog } from "../../shared/hooks/useDialog";
import { getProgressValues } from "./progressValues";
import { resumeSession } from "./resumeSession";

/** Offers to resume the session that is open when Home first loads. */
export function useResumePrompt(openSession: Session | null | undefined): void {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const navigation = useAppNavigation();

  const showResumePrompt = useEffectEvent(async () => {
    if (!openSession) {
      return;
    }
    const choice = await showDialog({
      tone: "info",
      icon: "history",
      title: t("home.resume.title"),
      message: t("home.resume.message", getProgressValues(openSession, t)),
      actions: [
        { value: "dismiss", label: t("common.notNow"), variant: "secondary" },
        { value: "resume", label: t("home.resume.confirm") },
      ],
    });
    if (choice === "resume") {
      resumeSession(navigation, openSession);
    }
  });

  const isLoaded = openSession !== undefined;
  useEffect(() => {
    if (isLoaded) {
      void showResumePrompt();
    }
  }, [isLoaded]);
}
