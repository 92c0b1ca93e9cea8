import { useState } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { STEP_KEYS, type EvaluationTarget } from "../../shared/domain/enums";
import { getNewSessionDefaults } from "../../shared/domain/sessionFactory";
import { usePairing } from "../../shared/hooks/usePairing";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useDetailsForm, type DetailsForm } from "./useDetailsForm";

interface NewSessionForm extends DetailsForm {
  evaluationTarget: EvaluationTarget;
  setEvaluationTarget(evaluationTarget: EvaluationTarget): void;
}

export function useNewSessionForm(): NewSessionForm {
  const { sessionService } = useRuntime();
  const navigation = useAppNavigation();
  const { evaluationTarget: defaultTarget, ...defaultValues } = getNewSessionDefaults(usePairing());
  const [evaluationTarget, setEvaluationTarget] = useState(defaultTarget);
  const detailsForm = useDetailsForm({
    defaultValues,
    saveDetails: (input) => sessionService.createSession({ ...input, evaluationTarget }),
    onSaved: (session) => navigation.replace("Step", { sessionId: session.id, stepKey: STEP_KEYS[0] }),
  });
  return { ...detailsForm, evaluationTarget, setEvaluationTarget };
}
