import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Result, StepKey } from "../../shared/domain/enums";
import { MAX_LENGTHS } from "../../shared/domain/inputSchemas";
import type { Session } from "../../shared/domain/session";
import { getStep } from "../../shared/domain/sessionProgress";
import { isBlank } from "../../shared/domain/text";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useAutosavedText } from "../../shared/hooks/useAutosavedText";
import { useDiscardConfirmation } from "../../shared/hooks/useDiscardConfirmation";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useReadingsBuffer, type ReadingsBuffer } from "./useReadingsBuffer";

interface StepEditor {
  result: Result | null;
  note: string;
  noteErrorMessage: string | undefined;
  readingsBuffer: ReadingsBuffer<StepKey>;
  changeNote(note: string): void;
  chooseResult(result: Result): void;
  /** Resolves to true once the note is saved, or when the technician chooses to leave without it. */
  confirmLeave(): Promise<boolean>;
}

export function useStepEditor(session: Session, stepKey: StepKey, focusNote: () => void): StepEditor {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { device, sessionService } = useRuntime();
  const runAction = useActionRunner();
  const readingsBuffer = useReadingsBuffer(session, stepKey);
  const [wasNoteRequired, setWasNoteRequired] = useState(false);
  const step = getStep(session, stepKey);
  const note = useAutosavedText(
    step.note,
    (text) => sessionService.saveStepResult(session.id, stepKey, { note: text }),
    MAX_LENGTHS.note,
  );

  function changeNote(text: string): void {
    if (step.result === "na") {
      // A blank note clears this result, and the message then says why.
      setWasNoteRequired(true);
    }
    note.changeText(text);
  }

  function chooseResult(result: Result): void {
    setWasNoteRequired(result === "na");
    if (result === "na" && isBlank(note.text)) {
      device.haptics.playFeedback("warning");
      focusNote();
      return;
    }
    void runAction(() =>
      Promise.all([sessionService.saveStepResult(session.id, stepKey, { result }), readingsBuffer.flushReadings()]),
    );
  }

  async function confirmLeave(): Promise<boolean> {
    const errorMessage = await note.flushText();
    if (errorMessage === undefined) {
      return true;
    }
    const isDiscarded = await confirmDiscard({ tone: "danger", title: t("steps.noteNotSaved"), message: errorMessage });
    if (!isDiscarded) {
      focusNote();
    }
    return isDiscarded;
  }

  return {
    result: step.result,
    note: note.text,
    noteErrorMessage: wasNoteRequired && isBlank(note.text) ? t("errors.code.note_required") : note.errorMessage,
    readingsBuffer,
    changeNote,
    chooseResult,
    confirmLeave,
  };
}
