import type { Command } from "./commands/command.ts";
import { runCreateOrganization } from "./commands/createOrganization.ts";
import { runIssuePairingCode } from "./commands/issuePairingCode.ts";
import { runMigrate } from "./commands/migrate.ts";
import { runResetPassword } from "./commands/resetPassword.ts";
import { OperatorError } from "./operatorError.ts";
import { runEntryPoint } from "./runEntryPoint.ts";

const COMMANDS = new Map<string, Command>([
  ["migrate", runMigrate],
  ["create-organization", runCreateOrganization],
  ["issue-pairing-code", runIssuePairingCode],
  ["reset-password", runResetPassword],
]);

await runEntryPoint(async () => {
  const [commandName = "", ...args] = process.argv.slice(2);
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) {
    throw new OperatorError(`Unknown command "${commandName}". Expected one of: ${[...COMMANDS.keys()].join(", ")}.`);
  }
  console.log(JSON.stringify(await runCommand(args)));
});
