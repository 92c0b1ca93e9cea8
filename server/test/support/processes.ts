import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { onTestFinished } from "vitest";

/** Starts an entry point, such as "src/cli.ts", with only `settings` as its environment. */
export function startProcess(args: string[], settings: Record<string, string>) {
  const child = spawn(process.execPath, args, { cwd: path.join(import.meta.dirname, "../.."), env: settings });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const firstLine = once(createInterface(child.stdout), "line");
  const result = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });

  return {
    child,
    waitForExit: () => result,
    async readFirstJsonLine() {
      const earlyExit = result.then(({ stderr }) => Promise.reject(new Error(`Process exited: ${stderr}`)));
      const [line] = await Promise.race([firstLine, earlyExit]);
      return JSON.parse(line);
    },
  };
}
