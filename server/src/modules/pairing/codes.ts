import { randomInt, randomUUID } from "node:crypto";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import type { Executor } from "../../db/database.ts";
import { isDuplicateKeyError } from "../../db/errors.ts";
import { pairingCodes } from "../../db/schema/pairings.ts";
import type { PairingKind } from "../../domain/pairing.ts";

// Omits 0, 1, I, L and O, which are easily misread.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 6;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_LIFETIME_MS = 10 * MINUTE_MS;

interface NewPairingCode {
  storeId: string;
  kind?: PairingKind;
  issuedByUserId?: string;
}

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join("");
}

/** Returns the code in `text`, ignoring case, character width, spaces and hyphens, or null if it is malformed. */
export function parsePairingCode(text: string): string | null {
  const code = text
    .normalize("NFKC")
    .replace(/[\s\p{Dash}\p{Cf}]/gu, "")
    .toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export async function issuePairingCode(
  executor: Executor,
  { storeId, kind = "customer_device", issuedByUserId }: NewPairingCode,
  now: Date,
): Promise<{ id: string; code: string; expiresAt: Date }> {
  for (;;) {
    const issuedCode = { id: randomUUID(), code: generateCode(), expiresAt: addMilliseconds(now, CODE_LIFETIME_MS) };
    try {
      await executor.insert(pairingCodes).values({ ...issuedCode, storeId, kind, issuedByUserId, createdAt: now });
      return issuedCode;
    } catch (error) {
      // A collision with a stored code is retried with a new one.
      if (!isDuplicateKeyError(error)) throw error;
    }
  }
}
