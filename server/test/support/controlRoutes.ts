import { eq, inArray } from "drizzle-orm";
import { Hono } from "hono";
import { revokePairings } from "../../dev/revokePairings.ts";
import { seedSampleData } from "../../dev/sampleData/seed.ts";
import { seedSampleStore } from "../../dev/sampleStore.ts";
import { seedTestLogins, TEST_LOGINS } from "../../dev/testLogins.ts";
import { addMilliseconds, MINUTE_MS } from "../../src/clock.ts";
import { accessTokens, pairings } from "../../src/db/schema/pairings.ts";
import { sessions } from "../../src/db/schema/sessions.ts";
import { runSnapshotRead } from "../../src/db/transaction.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import type { PairingKind } from "../../src/domain/pairing.ts";
import { issuePairingCode } from "../../src/modules/pairing/codes.ts";
import { loadStoredSessions } from "../../src/modules/sessions/readSessions.ts";
import { createStaffAccount } from "./staffAccounts.ts";
import { createTestStore } from "./stores.ts";

interface CodeRequest {
  storeId: string;
  kind?: PairingKind;
  isExpired?: boolean;
}

/** Lets tests in another process arrange and inspect the server's state. */
export function createControlRouter(dependencies: AppDependencies) {
  const { database, clock } = dependencies;
  const router = new Hono();

  router.post("/stores", async (context) => {
    const body = await context.req.text();
    return context.json(await createTestStore(dependencies, JSON.parse(body || "{}")));
  });

  router.post("/staff", async (context) =>
    context.json(await createStaffAccount(dependencies, await context.req.json())),
  );

  router.post("/sample-data", async (context) => {
    await seedSampleStore(database, clock.getCurrentTime());
    await seedTestLogins(database, clock.getCurrentTime());
    await seedSampleData(dependencies);
    return context.json({ logins: TEST_LOGINS });
  });

  router.post("/pairing-codes", async (context) => {
    const { storeId, kind, isExpired } = await context.req.json<CodeRequest>();
    const issuedAt = addMilliseconds(clock.getCurrentTime(), isExpired ? -11 * MINUTE_MS : 0);
    const { code } = await issuePairingCode(database, { storeId, kind }, issuedAt);
    return context.json({ code });
  });

  router.post("/revoke-pairings", async (context) =>
    context.json(await revokePairings(dependencies, await context.req.json())),
  );

  router.post("/expire-access-tokens", async (context) => {
    const { storeId } = await context.req.json<{ storeId: string }>();
    const pairingIds = database.select({ id: pairings.id }).from(pairings).where(eq(pairings.storeId, storeId));
    const [result] = await database
      .update(accessTokens)
      .set({ expiresAt: clock.getCurrentTime() })
      .where(inArray(accessTokens.pairingId, pairingIds));
    return context.json({ expiredCount: result.affectedRows });
  });

  router.get("/stores/:storeId/sessions", async (context) => {
    const storeId = context.req.param("storeId");
    const storedSessions = await runSnapshotRead(database, async (transaction) => {
      const rows = await transaction
        .select()
        .from(sessions)
        .where(eq(sessions.storeId, storeId))
        .orderBy(sessions.recordNumber);
      return loadStoredSessions(transaction, rows);
    });
    return context.json(storedSessions);
  });

  return router;
}
