import { useEffect, useRef, useState } from "react";
import { getErrorCode, type ErrorCode } from "../shared/domain/appError";
import type { AppRuntime } from "../shared/hooks/useRuntime";
import type { AppDependencies } from "../shared/services/appDependencies";
import { createAppRuntime } from "./createAppRuntime";

type StartupState =
  | { status: "loading" }
  | { status: "unconfigured" }
  | { status: "failed"; errorCode: ErrorCode }
  | { status: "ready"; runtime: AppRuntime };

async function startApp(dependencies: AppDependencies): Promise<StartupState> {
  if (dependencies.syncApi === null) {
    return { status: "unconfigured" };
  }
  try {
    const runtime = await createAppRuntime(dependencies, dependencies.syncApi);
    await runtime.backgroundTasks.startTasks();
    return { status: "ready", runtime };
  } catch (error) {
    return { status: "failed", errorCode: getErrorCode(error) };
  }
}

async function stopApp(startup: Promise<StartupState>): Promise<void> {
  const state = await startup;
  if (state.status === "ready") {
    await state.runtime.backgroundTasks.stopTasks();
  }
}

export function useStartup(dependencies: AppDependencies): { state: StartupState; retryStartup(): void } {
  const [state, setState] = useState<StartupState>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(1);
  const previousShutdown = useRef(Promise.resolve());

  // Fast Refresh repeats this effect. Mounted queries would keep the previous QueryClient, so the cleanup unmounts them.
  useEffect(() => {
    let isCurrent = true;
    const startup = previousShutdown.current.then(() => startApp(dependencies));
    void startup.then((startedState) => {
      if (isCurrent) {
        setState(startedState);
      }
    });
    return () => {
      isCurrent = false;
      setState({ status: "loading" });
      previousShutdown.current = stopApp(startup);
    };
  }, [dependencies, attemptCount]);

  function retryStartup(): void {
    setState({ status: "loading" });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retryStartup };
}
