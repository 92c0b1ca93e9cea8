import { z } from "zod";
import { migrateDatabase } from "../db/migrate.ts";
import { parseOptions, runWithDatabase } from "./command.ts";

export function runMigrate(args: string[]): Promise<{ appliedCount: number }> {
  parseOptions(args, z.object({}));
  return runWithDatabase(migrateDatabase);
}
