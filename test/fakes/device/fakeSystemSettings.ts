import { createCountedOperation } from "./faults";

export function createFakeSystemSettings() {
  const { runOperation, getCallCount, setFault } = createCountedOperation("openAppSettings");
  return { openAppSettings: runOperation, getOpenCount: getCallCount, setFault };
}
