import { createCountedOperation } from "./faults";

export function createFakeTemporaryFiles() {
  const { runOperation, getCallCount, setFault } = createCountedOperation("deleteAll");
  return { deleteAll: runOperation, getDeletionCount: getCallCount, setFault };
}
