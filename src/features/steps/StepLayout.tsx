import { useRef, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { AppText, FadeInView, Screen, ScreenHeader, StepProgress } from "../../shared/components";
import { STEP_KEYS, type StepKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import { useAnnouncement } from "../../shared/hooks/useAnnouncement";
import { NoteField } from "./NoteField";
import { StepFooter } from "./StepFooter";
import { useStepStyles } from "./stepStyles";
import { StepTool } from "./StepTool";
import { useActiveStepTracking } from "./useActiveStepTracking";
import { useStepEditor } from "./useStepEditor";
import { useStepMenu } from "./useStepMenu";
import { useStepNavigation } from "./useStepNavigation";

interface StepLayoutProps {
  session: Session;
  stepKey: StepKey;
  /** Such as "Step 1 of 8". */
  progressLabel: string;
  isReview: boolean;
}

/** What all eight steps share: progress, instructions, the note, the result and navigation. */
export function StepLayout({ session, stepKey, progressLabel, isReview }: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const noteInput = useRef<ComponentRef<typeof TextInput>>(null);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const editor = useStepEditor(session, stepKey, () => {
    // On a short screen the note and its error message start behind the footer.
    if (!noteInput.current?.isFocused()) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
    noteInput.current?.focus();
  });
  const { goBack, goForward, closeStep } = useStepNavigation(
    { sessionId: session.id, stepKey, isReview },
    editor.confirmLeave,
  );
  const openMenu = useStepMenu(session);
  const title = t(`status.step.${stepKey}`);
  useActiveStepTracking(session.id, stepKey);
  useAnnouncement(`${progressLabel}. ${title}`);

  const header = (
    <ScreenHeader
      title={progressLabel}
      leftAction={{ icon: "close", label: t("steps.saveAndExit"), onPress: closeStep }}
      rightAction={{ icon: "more-horiz", label: t("steps.menu.open"), onPress: openMenu }}
    >
      <StepProgress currentStep={STEP_KEYS.indexOf(stepKey) + 1} stepCount={STEP_KEYS.length} label={progressLabel} />
    </ScreenHeader>
  );
  const footer = (
    <StepFooter
      result={editor.result}
      isReview={isReview}
      onChooseResult={editor.chooseResult}
      onBack={goBack}
      onNext={goForward}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollView}>
      <FadeInView style={styles.content}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{t(`steps.instructions.${session.evaluationTarget}.${stepKey}`)}</AppText>
        </View>
        <StepTool stepKey={stepKey} session={session} buffer={editor.readingsBuffer} />
        <NoteField
          ref={noteInput}
          stepKey={stepKey}
          note={editor.note}
          errorMessage={editor.noteErrorMessage}
          onChangeNote={editor.changeNote}
        />
      </FadeInView>
    </Screen>
  );
}
