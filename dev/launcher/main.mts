// `npm run dev`: runs the server, Metro for a phone's development build and the browser preview.
import { concurrently } from "concurrently";
import { buildCommands } from "./commands.mts";
import { loadSettings } from "./settings.mts";
import { printSummary } from "./summary.mts";

const KILL_TIMEOUT_MS = 15_000;
const PARENT_CHECK_INTERVAL_MS = 500;

const settings = await loadSettings().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

const { commands, result } = concurrently(buildCommands(settings), {
  prefixColors: "auto",
  killOthersOn: ["success", "failure"],
  killTimeout: KILL_TIMEOUT_MS,
});

function stopCommands(): void {
  for (const command of commands) command.kill();
}

// A signal sent to npm alone ends only the shell between npm and this process.
const initialParentPid = process.ppid;
setInterval(() => {
  if (process.ppid !== initialParentPid) stopCommands();
}, PARENT_CHECK_INTERVAL_MS);

printSummary(settings).catch((error: Error) => {
  console.error(`Cannot get the test logins and a pairing code from the server: ${error.message}`);
  stopCommands();
});

// An explicit exit also ends the polling of printSummary when a process fails to start.
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
