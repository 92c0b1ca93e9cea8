import type { ReactNode } from "react";
import type { Schemas } from "../../api/client.ts";
import { Dialog } from "../../components/Dialog.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { useEvaluation } from "../../components/evaluation/useEvaluation.ts";

interface EvaluationDialogLoaderProps {
  sessionId: string;
  title: string;
  onClose: () => void;
  children: (evaluation: Schemas["Evaluation"]) => ReactNode;
}

/** Shows a dialog with the loading or error state of a record, then the dialog that `children` returns. */
export function EvaluationDialogLoader({
  sessionId,
  title,
  onClose,
  children,
}: EvaluationDialogLoaderProps): ReactNode {
  const query = useEvaluation(sessionId);
  if (query.data) return children(query.data);
  return (
    <Dialog title={title} onClose={onClose}>
      <QueryState query={query}>{() => null}</QueryState>
    </Dialog>
  );
}
