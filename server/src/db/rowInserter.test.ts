import { randomUUID } from "node:crypto";
import { inArray } from "drizzle-orm";
import { expect, test } from "vitest";
import { createTestApp } from "../../test/support/testApp.ts";
import { createRowInserter } from "./rowInserter.ts";
import { organizations } from "./schema/organizations.ts";

test("stores text with SQL syntax unchanged", async () => {
  const { database } = createTestApp();
  const names = ["'), ('a', 'b', NOW()) -- ", "? ?? \\' \\", "`name` = \0 屏幕 📱"];
  const rows = names.map((name, index) => ({ id: randomUUID(), name, createdAt: new Date(index) }));

  await createRowInserter(organizations)(database, rows);

  const ids = rows.map(({ id }) => id);
  const query = database.select().from(organizations).where(inArray(organizations.id, ids));
  expect(await query.orderBy(organizations.createdAt)).toEqual(rows);
});
