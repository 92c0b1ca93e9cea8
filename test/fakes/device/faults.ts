/** An Error makes the operation reject with it. "hang" keeps the operation pending until the fault is replaced. */
type Fault = Error | "hang";

export function createFaults<Operation extends string>() {
  const faults = new Map<Operation, Fault | null>();
  let pendingCallbacks: (() => void)[] = [];
  return {
    /** Applies `fault` to every call of `operation`. Null clears it. */
    setFault(operation: Operation, fault: Fault | null) {
      faults.set(operation, fault);
      pendingCallbacks.forEach((callback) => callback());
      pendingCallbacks = [];
    },
    async applyFault(operation: Operation) {
      while (faults.get(operation) === "hang") await new Promise<void>((resolve) => pendingCallbacks.push(resolve));
      const fault = faults.get(operation);
      if (fault) throw fault;
    },
  };
}

/** An operation without parameters or a result, which counts its successful calls. */
export function createCountedOperation<Operation extends string>(operation: Operation) {
  const { setFault, applyFault } = createFaults<Operation>();
  let callCount = 0;
  return {
    async runOperation() {
      await applyFault(operation);
      callCount += 1;
    },
    getCallCount: () => callCount,
    setFault,
  };
}
