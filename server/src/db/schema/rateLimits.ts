import { bigint, int, mysqlTable, varchar } from "drizzle-orm/mysql-core";

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = mysqlTable("rate_limits", {
  key: varchar("key", { length: 255 }).primaryKey(),
  points: int("points").notNull().default(0),
  expire: bigint("expire", { mode: "number", unsigned: true }),
});
