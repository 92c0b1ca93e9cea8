import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useAppNavigation, type RouteParameters } from "../../navigation/routes";
import { STEP_KEYS } from "../../shared/domain/enums";

interface StepNavigation {
  goBack(): Promise<void>;
  goForward(): Promise<void>;
  /** Leaves the steps. The session stays open. */
  closeStep(): Promise<void>;
}

export function useStepNavigation(
  { sessionId, stepKey, isReview }: RouteParameters["Step"],
  confirmLeave: () => Promise<boolean>,
): StepNavigation {
  const navigation = useAppNavigation();
  const previousStepKey = STEP_KEYS[STEP_KEYS.indexOf(stepKey) - 1];
  const nextStepKey = STEP_KEYS[STEP_KEYS.indexOf(stepKey) + 1];

  async function leaveStep(navigate: () => void): Promise<void> {
    if ((await confirmLeave()) && navigation.isFocused()) {
      Keyboard.dismiss();
      navigate();
    }
  }

  function showPreviousScreen(): void {
    if (isReview || previousStepKey === undefined) {
      navigation.pop();
    } else {
      navigation.setParams({ stepKey: previousStepKey });
    }
  }

  function showNextScreen(): void {
    if (isReview) {
      navigation.pop();
    } else if (nextStepKey === undefined) {
      navigation.navigate("Summary", { sessionId });
    } else {
      navigation.setParams({ stepKey: nextStepKey });
    }
  }

  // Android's back button dispatches GO_BACK, which would otherwise close all the steps.
  useEffect(() =>
    navigation.addListener("beforeRemove", (event) => {
      if (event.data.action.type === "GO_BACK") {
        event.preventDefault();
        void leaveStep(showPreviousScreen);
      }
    }),
  );

  return {
    goBack: () => leaveStep(showPreviousScreen),
    goForward: () => leaveStep(showNextScreen),
    closeStep: () => leaveStep(() => navigation.pop()),
  };
}
