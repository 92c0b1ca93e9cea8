import type { RequestContext, SyncApi, TokenSet } from "../api/syncApi";
import type { PairingRepository } from "../database/pairingRepository";
import { AppError, getErrorCode } from "../domain/appError";
import type { Clock } from "./clock";
import type { TokenStore } from "./tokenStore";

// Longer than the photo upload timeout: a 401 in mid-upload can surface as a network error.
const REFRESH_MARGIN_MS = 2 * 60_000;

type SendRequest<Response> = (context: RequestContext) => Promise<Response>;

export interface Authorizer {
  /** Calls `sendRequest` with a valid access token. A "revoked" rejection also marks the pairing as revoked. */
  sendAuthorized<Response>(sendRequest: SendRequest<Response>, signal?: AbortSignal): Promise<Response>;
}

interface AuthorizerDependencies {
  syncApi: SyncApi;
  tokenStore: TokenStore;
  pairingRepository: PairingRepository;
  clock: Clock;
}

export function createAuthorizer({
  syncApi,
  tokenStore,
  pairingRepository,
  clock,
}: AuthorizerDependencies): Authorizer {
  let pendingRefresh: Promise<TokenSet> | null = null;

  async function refreshAndSaveTokens(refreshToken: string, signal?: AbortSignal): Promise<TokenSet> {
    try {
      const tokens = await syncApi.refreshTokens(refreshToken, signal);
      // A full disk must not stop the upload. The stored refresh token stays valid, because it does not rotate.
      await Promise.allSettled([tokenStore.saveTokens(tokens)]);
      return tokens;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithRefresh<Response>(
    sendRequest: SendRequest<Response>,
    signal?: AbortSignal,
  ): Promise<Response> {
    const tokens = await tokenStore.getTokens();
    if (tokens === null) {
      throw new AppError("revoked", "Cannot authorize the request: no tokens are stored");
    }
    if (Date.parse(tokens.expiresAt) - clock.getTimeMs() > REFRESH_MARGIN_MS) {
      try {
        return await sendRequest({ accessToken: tokens.accessToken, signal });
      } catch (error) {
        if (getErrorCode(error) !== "unauthorized") {
          throw error;
        }
      }
    }
    // Concurrent requests share one refresh.
    pendingRefresh ??= refreshAndSaveTokens(tokens.refreshToken, signal);
    const { accessToken } = await pendingRefresh;
    return sendRequest({ accessToken, signal });
  }

  return {
    async sendAuthorized(sendRequest, signal) {
      try {
        return await sendWithRefresh(sendRequest, signal);
      } catch (error) {
        if (getErrorCode(error) === "revoked") {
          await pairingRepository.updatePairing({ isRevoked: true });
          await tokenStore.deleteTokens();
        }
        throw error;
      }
    },
  };
}
