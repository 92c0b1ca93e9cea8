import { createTestRepositories } from "../../../test/database/testRepositories";
import { createNodeSqlConnection } from "../../../test/nodeSqlConnection";
import { initializeDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import migrations from "./migrations.generated.json";
import type { SqlConnection } from "./sqlConnection";

const ADD_COLUMN = "ALTER TABLE sessions ADD color text DEFAULT 'black'";

async function getVersion(connection: SqlConnection) {
  return (await connection.executeStatement("PRAGMA user_version", []))[0]?.[0];
}

test("applies every migration to an empty database", async () => {
  const connection = createNodeSqlConnection();
  await initializeDatabase(connection);
  expect(await getVersion(connection)).toBe(migrations.length);
});

test("keeps the data of a current database", async () => {
  const { connection, insertSession, sessionRepository } = await createTestRepositories();
  const session = await insertSession();

  await initializeDatabase(connection);

  expect(await sessionRepository.findSession(session.id)).toEqual(session);
});

test("applies only the new migration to a database with data", async () => {
  const { connection, insertSession } = await createTestRepositories();
  const { id } = await insertSession();

  await migrateDatabase(connection, [...migrations, [ADD_COLUMN]]);

  expect(await connection.executeStatement("SELECT id, color FROM sessions", [])).toEqual([[id, "black"]]);
  expect(await getVersion(connection)).toBe(migrations.length + 1);
});

test("rolls a failing migration back and keeps the ones before it", async () => {
  const { connection, insertSession } = await createTestRepositories();
  const { id } = await insertSession();
  const failingMigration = ["DELETE FROM sessions", "DROP TABLE missing_table"];

  await expect(migrateDatabase(connection, [...migrations, [ADD_COLUMN], failingMigration])).rejects.toThrow(
    "missing_table",
  );

  expect(await connection.executeStatement("SELECT id, color FROM sessions", [])).toEqual([[id, "black"]]);
  expect(await getVersion(connection)).toBe(migrations.length + 1);
});

test("refuses the database of a newer app version and keeps its data", async () => {
  const { connection, insertSession, sessionRepository } = await createTestRepositories();
  const session = await insertSession();
  await migrateDatabase(connection, [...migrations, [ADD_COLUMN]]);

  await expect(initializeDatabase(connection)).rejects.toMatchObject({ code: "database_too_new" });

  expect(await sessionRepository.findSession(session.id)).toEqual(session);
});
