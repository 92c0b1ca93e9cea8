import { hash, randomBytes } from "node:crypto";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import type { Executor } from "../../db/database.ts";
import { accessTokens, refreshTokens } from "../../db/schema/pairings.ts";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** A token has 256 random bits, so an unsalted hash is enough. */
export function hashToken(token: string): string {
  return hash("sha256", token);
}

export async function issueAccessToken(
  executor: Executor,
  pairingId: string,
  now: Date,
): Promise<{ accessToken: string; expiresAt: string }> {
  const accessToken = generateToken();
  const expiresAt = addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS);
  await executor.insert(accessTokens).values({ tokenHash: hashToken(accessToken), pairingId, expiresAt });
  return { accessToken, expiresAt: expiresAt.toISOString() };
}

export async function issueRefreshToken(executor: Executor, pairingId: string): Promise<string> {
  const refreshToken = generateToken();
  await executor.insert(refreshTokens).values({ tokenHash: hashToken(refreshToken), pairingId });
  return refreshToken;
}
