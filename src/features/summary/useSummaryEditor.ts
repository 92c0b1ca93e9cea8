import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { ConditionCheckKey, ConditionResult, Grade } from "../../shared/domain/enums";
import { parseOffer, type ParsedOffer } from "../../shared/domain/money";
import type { Session } from "../../shared/domain/session";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useAutosavedText, type AutosavedText } from "../../shared/hooks/useAutosavedText";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useFinishedSessionNavigation } from "./useFinishedSessionNavigation";

interface SummaryEditor {
  offerInput: AutosavedText;
  offer: ParsedOffer;
  chooseGrade(grade: Grade): void;
  /** Choosing the current result again clears the check. */
  toggleCondition(key: ConditionCheckKey, result: ConditionResult): void;
  completeSession(): Promise<void>;
}

export function useSummaryEditor(session: Session): SummaryEditor {
  const { t } = useTranslation();
  const { device, sessionService } = useRuntime();
  const showFinishedSession = useFinishedSessionNavigation(session.id);
  const runAction = useActionRunner();
  const saveOfferText = (offerText: string): Promise<void> => sessionService.saveDraft(session.id, { offerText });
  const offerInput = useAutosavedText(session.offerText, saveOfferText);

  async function saveOfferAndComplete(): Promise<void> {
    // Saved again, so that a failed autosave can never complete the session with an earlier amount.
    await saveOfferText(offerInput.text);
    await sessionService.completeSession(session.id);
  }

  return {
    offerInput,
    offer: parseOffer(offerInput.text, session),

    chooseGrade: (grade) => void runAction(() => sessionService.saveGrade(session.id, grade)),

    toggleCondition(key, result) {
      const nextResult = session.conditionChecks[key] === result ? null : result;
      void runAction(() => sessionService.saveConditionCheck(session.id, key, nextResult));
    },

    async completeSession() {
      Keyboard.dismiss();
      if (await runAction(saveOfferAndComplete, t("summary.notCompleted"))) {
        device.haptics.playFeedback("success");
        await showFinishedSession();
      }
    },
  };
}
