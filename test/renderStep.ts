import { act, screen, userEvent, within } from "@testing-library/react-native";
import type { FakeDevice } from "./fakes/device/fakeDevice";
import { pressButton, renderApp } from "./renderApp";
import { renderStepStack } from "./renderStepStack";
import { createOpenSession } from "./sessionBuilders";
import { createTestServices, type TestServices } from "./testPhone";
import { STEP_KEYS, type EvaluationTarget, type StepKey } from "../src/shared/domain/enums";
import type { StepResult } from "../src/shared/domain/session";
import { getStep } from "../src/shared/domain/sessionProgress";

interface StepOptions {
  evaluationTarget?: EvaluationTarget;
  hasPhotos?: boolean;
  savedReadings?: StepResult["readings"];
  /** Launches the whole app and resumes from Home. A test needs it to reach a screen outside the steps. */
  isFullApp?: boolean;
  /** Runs before the app launches. */
  prepare?(services: TestServices, sessionId: string): unknown;
}

interface RenderedStep extends TestServices {
  sessionId: string;
  /** Lets pending writes finish, and asserts that the step in SQLite has `expectedValue` in `field`. */
  expectSaved(field: keyof StepResult, expectedValue: unknown): Promise<void>;
}

/** Renders the step `stepKey` of a session whose earlier steps have passed. It needs fake timers. */
export async function renderStep(
  stepKey: StepKey,
  { savedReadings = {}, isFullApp = false, prepare, ...sessionOptions }: StepOptions = {},
): Promise<RenderedStep> {
  const services = await createTestServices();
  const sessionId = await createOpenSession(services, {
    ...sessionOptions,
    passedStepCount: STEP_KEYS.indexOf(stepKey),
  });
  await services.sessionService.saveReadings(sessionId, stepKey, savedReadings);
  await prepare?.(services, sessionId);
  if (isFullApp) {
    await renderApp(services);
    await pressButton("Resume");
  } else {
    await renderStepStack(services, { sessionId, stepKey });
  }
  await screen.findByLabelText("Note");

  return {
    ...services,
    sessionId,
    // Not waitFor: with fake timers, an async callback leaves its act() scope open for the next test.
    async expectSaved(field, expectedValue) {
      await advanceTimers(0);
      const session = await services.sessionService.findSession(sessionId);
      expect(session && getStep(session, stepKey)[field]).toEqual(expectedValue);
    },
  };
}

export async function setInForeground(device: FakeDevice, isInForeground: boolean): Promise<void> {
  await act(() => device.appLifecycle.setInForeground(isInForeground));
}

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function chooseSubResult(groupLabel: string, name: string): Promise<void> {
  await userEvent.press(within(screen.getByLabelText(groupLabel)).getByRole("radio", { name }));
}
