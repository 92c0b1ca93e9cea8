import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../i18n/errorMessages";

export interface AutosavedText {
  text: string;
  /** Why the latest save failed. */
  errorMessage: string | undefined;
  changeText(text: string): void;
  /** Waits for the latest save, and repeats it if it failed. Resolves to the error message of that repeat. */
  flushText(): Promise<string | undefined>;
}

/** Keeps a field's text in component state, so that typing never waits for SQLite, and saves each change. */
export function useAutosavedText(
  initialText: string,
  saveText: (text: string) => Promise<void>,
  maxLength?: number,
): AutosavedText {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const latestSave = useRef<Promise<string | undefined>>(undefined);

  function startSave(textToSave: string): Promise<string | undefined> {
    const save = saveText(textToSave).then(
      () => undefined,
      (error: unknown) => getErrorMessage(error, t, maxLength),
    );
    latestSave.current = save;
    void save.then(setErrorMessage);
    return save;
  }

  return {
    text,
    errorMessage,
    changeText(changedText) {
      setText(changedText);
      void startSave(changedText);
    },
    flushText: async () => ((await latestSave.current) === undefined ? undefined : startSave(text)),
  };
}
