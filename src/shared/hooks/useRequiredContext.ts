import { use, type Context } from "react";

/** Returns the value of `context`, and throws if no provider is mounted. */
export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} is null: expected a provider above this component`);
  }
  return value;
}
