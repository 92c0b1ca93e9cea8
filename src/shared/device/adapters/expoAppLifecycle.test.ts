import { AppState, type AppStateStatus } from "react-native";
import { createExpoAppLifecycle } from "./expoAppLifecycle";

function getReportedValues(states: AppStateStatus[]) {
  const listener = jest.fn();
  AppState.currentState = "active";
  createExpoAppLifecycle().subscribe(listener);
  for (const state of states) {
    AppState.currentState = state;
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  }
  return listener.mock.calls.flat();
}

test("stays in the foreground under a system prompt", () => {
  expect(getReportedValues(["inactive", "active"])).toEqual([]);
});

test("reports the background and the return once each", () => {
  expect(getReportedValues(["inactive", "background", "inactive", "active"])).toEqual([false, true]);
});
