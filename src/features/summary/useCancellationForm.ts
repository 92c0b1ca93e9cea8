import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, type Control } from "react-hook-form";
import { cancellationSchema } from "../../shared/domain/inputSchemas";
import type { Session } from "../../shared/domain/session";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useFinishedSessionNavigation } from "./useFinishedSessionNavigation";

interface CancellationInput {
  cancelReason: string;
}

interface CancellationForm {
  control: Control<CancellationInput>;
  saveDraft(cancelReasonText: string): void;
  setReason(cancelReason: string): void;
  submitForm(): Promise<unknown>;
}

export function useCancellationForm(session: Session): CancellationForm {
  const { sessionService } = useRuntime();
  const showFinishedSession = useFinishedSessionNavigation(session.id);
  const runAction = useActionRunner();
  const { control, handleSubmit, setValue } = useForm<CancellationInput>({
    resolver: yupResolver(cancellationSchema),
    defaultValues: { cancelReason: session.cancelReasonText },
  });

  function saveDraft(cancelReasonText: string): void {
    // If storage is failing, the cancellation itself reports it.
    void Promise.allSettled([sessionService.saveDraft(session.id, { cancelReasonText })]);
  }

  async function cancelSession({ cancelReason }: CancellationInput): Promise<void> {
    if (await runAction(() => sessionService.cancelSession(session.id, cancelReason))) {
      await showFinishedSession();
    }
  }

  return {
    control,
    saveDraft,
    setReason(cancelReason) {
      setValue("cancelReason", cancelReason, { shouldValidate: true });
      saveDraft(cancelReason);
    },
    submitForm: () => handleSubmit(cancelSession)(),
  };
}
