import axios from "axios";
import type { PairingKind } from "../../src/shared/domain/enums";
import { apiUrl } from "../apiUrl";

interface PairingCode {
  code: string;
  expiresAt: string;
}

interface TestLogin {
  role: string;
  email: string;
  password: string;
}

const REQUEST_TIMEOUT_MS = 10_000;

async function sendRequest<Result>(method: "GET" | "POST", path: string, data?: object): Promise<Result> {
  if (apiUrl === null) throw new Error("EXPO_PUBLIC_API_URL is not an http or https address");
  const response = await axios<Result>({ method, url: `${apiUrl}/dev/${path}`, data, timeout: REQUEST_TIMEOUT_MS });
  return response.data;
}

export function issuePairingCode(kind: PairingKind): Promise<PairingCode> {
  return sendRequest("POST", "pairing-codes", { kind });
}

export function revokePairings(deviceId: string): Promise<{ revokedCount: number }> {
  return sendRequest("POST", "revoke-pairings", { deviceId });
}

export function listTestLogins(): Promise<TestLogin[]> {
  return sendRequest("GET", "logins");
}
