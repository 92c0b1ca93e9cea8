import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { PairingKind } from "../../../../src/domain/pairing.ts";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { useStoredState } from "../../hooks/useStoredState.ts";

/** With the app's 1 s debounce, a change reaches Counter within 3 s. */
export const POLL_INTERVAL_MS = 1000;
const COUNTDOWN_INTERVAL_MS = 250;
const DEFAULT_KIND = "customer_device";

/** `requestedAtMs` is on the browser's clock, and `remainingMs` counts from it. */
type IssuedCode = Schemas["PairingCode"] & { requestedAtMs: number };

export interface PairingControl {
  kind: PairingKind;
  /** Null until a code is issued. */
  code: IssuedCode | null;
  codeState: Schemas["PairingCodeState"]["state"];
  remainingSeconds: number;
  isIssuing: boolean;
  error: Error | null;
  issueCode: () => void;
  selectKind: (kind: PairingKind) => void;
}

async function requestCode(storeId: string, kind: PairingKind): Promise<IssuedCode> {
  const requestedAtMs = Date.now();
  const code = await getResponseData(api.POST("/portal/api/pairing-codes", { body: { storeId, kind } }));
  return { ...code, requestedAtMs };
}

function getCurrentSecond(): number {
  return Math.ceil(Date.now() / 1000);
}

/** Counts down locally, so that a code also expires while the server is unreachable. */
function useRemainingSeconds(code: IssuedCode | null): number {
  const [currentSecond, setCurrentSecond] = useState(getCurrentSecond);
  useEffect(() => {
    if (!code) return;
    const timer = setInterval(() => {
      setCurrentSecond(getCurrentSecond());
      if (Date.now() > code.requestedAtMs + code.remainingMs) clearInterval(timer);
    }, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [code]);
  if (!code) return 0;
  const elapsedMs = Math.max(0, currentSecond * 1000 - code.requestedAtMs);
  return Math.max(0, Math.ceil((code.remainingMs - elapsedMs) / 1000));
}

/** Issues pairing codes and tracks the latest one until it is used or expires, also across a navigation or reload. */
export function usePairingCode(storeId: string): PairingControl {
  const [nextKind, setNextKind] = useState<PairingKind>(DEFAULT_KIND);
  const [storedCode, setStoredCode] = useStoredState<IssuedCode | null>(`pairing-code-${storeId}`, null);
  const [restoredCode] = useState(storedCode);
  const issuance = useMutation({
    mutationFn: (kind: PairingKind) => requestCode(storeId, kind),
    // A store unit's pairing lasts 90 days, so that choice must not carry over to the next customer's device.
    onSuccess: () => setNextKind(DEFAULT_KIND),
  });
  const code = issuance.isIdle ? restoredCode : (issuance.data ?? null);
  const { data: serverState } = useQuery({
    queryKey: ["pairingCode", code?.id],
    queryFn: code
      ? () => getResponseData(api.GET("/portal/api/pairing-codes/{codeId}", { params: { path: { codeId: code.id } } }))
      : skipToken,
    refetchInterval: ({ state: { data } }) => (data && data.state !== "unused" ? false : POLL_INTERVAL_MS),
  });
  const remainingSeconds = useRemainingSeconds(code);

  const reportedState = serverState?.state ?? "unused";
  const codeState = reportedState === "unused" && remainingSeconds === 0 ? "expired" : reportedState;
  const unusedCode = codeState === "unused" ? code : null;
  useEffect(() => setStoredCode(unusedCode), [unusedCode, setStoredCode]);

  const activeKind = issuance.isPending ? issuance.variables : unusedCode?.kind;
  const kind = activeKind ?? nextKind;
  return {
    kind,
    code,
    codeState,
    remainingSeconds,
    isIssuing: issuance.isPending,
    error: issuance.error,
    issueCode: () => {
      if (!issuance.isPending) issuance.mutate(kind);
    },
    selectKind: activeKind ? issuance.mutate : setNextKind,
  };
}
