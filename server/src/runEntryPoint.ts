import { serializeError } from "./logger.ts";
import { OperatorError } from "./operatorError.ts";

/** Runs `main`. On failure, prints one message to stderr and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : serializeError(error));
    process.exit(1);
  }
}
