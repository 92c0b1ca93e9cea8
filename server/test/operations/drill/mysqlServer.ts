import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

const { MYSQL_BIN_DIRECTORY = "" } = process.env;

export type MysqlServer = Awaited<ReturnType<typeof createMysqlServer>>;

async function runProgram(programName: string, args: string[], input?: string) {
  const execution = promisify(execFile)(path.join(MYSQL_BIN_DIRECTORY, programName), args, { maxBuffer: Infinity });
  execution.child.stdin?.end(input);
  try {
    return (await execution).stdout;
  } catch (error) {
    throw new Error(`${programName} failed. The drill needs MySQL 8.4 on PATH or in MYSQL_BIN_DIRECTORY.`, {
      cause: error,
    });
  }
}

/** Resolves with a function that stops the process. Readiness is read from its log, so a foreign port is never used. */
async function startMysqld(args: string[]) {
  const child = spawn(path.join(MYSQL_BIN_DIRECTORY, "mysqld"), args, { stdio: ["ignore", "ignore", "pipe"] });
  const closeEvent = once(child, "close");
  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stderr).on("line", (line) => {
      logLines.push(line);
      if (line.includes("ready for connections")) resolve();
    });
    closeEvent.then(() => reject(new Error(`mysqld exited:\n${logLines.join("\n")}`)), reject);
  });
  return async (signal: NodeJS.Signals) => {
    child.kill(signal);
    await closeEvent;
  };
}

/** Initializes and starts a private MySQL server in `directory`, with the default durability settings. */
export async function createMysqlServer(directory: string, port: number) {
  const commonArgs = ["--no-defaults", "--user=root", `--socket=${path.join(directory, "mysql.sock")}`];
  const serverArgs = [
    ...commonArgs,
    `--datadir=${path.join(directory, "mysql")}`,
    "--bind-address=127.0.0.1",
    `--port=${port}`,
    "--loose-mysqlx=OFF",
  ];
  await runProgram("mysqld", [...serverArgs, "--initialize-insecure"]);
  let stopMysqld = await startMysqld(serverArgs);

  return {
    getDatabaseUrl: (databaseName: string) => `mysql://root@127.0.0.1:${port}/${databaseName}`,
    runClient: (programName: "mysql" | "mysqldump", args: string[], input?: string) =>
      runProgram(programName, [...commonArgs, ...args], input),
    stop: (signal: NodeJS.Signals) => stopMysqld(signal),
    async start() {
      stopMysqld = await startMysqld(serverArgs);
    },
  };
}
