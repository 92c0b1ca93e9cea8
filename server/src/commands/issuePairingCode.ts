import { eq } from "drizzle-orm";
import { z } from "zod";
import { stores } from "../db/schema/organizations.ts";
import { PAIRING_KINDS } from "../domain/pairing.ts";
import { issuePairingCode } from "../modules/pairing/codes.ts";
import { OperatorError } from "../operatorError.ts";
import { parseOptions, runWithMigratedDatabase } from "./command.ts";

const MAX_CODE_COUNT = 10_000;
const COUNT_MESSAGE = `must be an integer from 1 to ${MAX_CODE_COUNT}`;

const optionsSchema = z.object({
  "store-id": z.string().trim(),
  kind: z.enum(PAIRING_KINDS, `must be ${PAIRING_KINDS.join(" or ")}`).optional(),
  count: z.coerce.number(COUNT_MESSAGE).int().min(1).max(MAX_CODE_COUNT).default(1),
});

export function runIssuePairingCode(args: string[]): Promise<{ codes: string[]; expiresAt: Date | undefined }> {
  const { "store-id": storeId, kind, count } = parseOptions(args, optionsSchema);
  return runWithMigratedDatabase(async (database) => {
    if ((await database.$count(stores, eq(stores.id, storeId))) === 0) {
      throw new OperatorError(`Invalid options: --store-id "${storeId}" matches no store.`);
    }
    const now = new Date();
    const issuedCodes = await Promise.all(
      Array.from({ length: count }, () => issuePairingCode(database, { storeId, kind }, now)),
    );
    return { codes: issuedCodes.map(({ code }) => code), expiresAt: issuedCodes[0]?.expiresAt };
  });
}
