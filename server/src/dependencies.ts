import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { Config } from "./config.ts";
import type { Database } from "./db/database.ts";

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
}
