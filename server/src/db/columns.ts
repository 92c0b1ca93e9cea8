import {
  datetime,
  varchar,
  type MySqlDateTimeBuilderInitial,
  type MySqlVarCharBuilderInitial,
} from "drizzle-orm/mysql-core";

export function defineIdColumn(name: string): MySqlVarCharBuilderInitial<string, [string, ...string[]], 36> {
  return varchar(name, { length: 36 });
}

/** Defines a UTC time with millisecond precision. DATETIME, unlike TIMESTAMP, holds years after 2038. */
export function defineTimeColumn(name: string): MySqlDateTimeBuilderInitial<string> {
  return datetime(name, { mode: "date", fsp: 3 });
}
