import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { PairingKind } from "../../../../src/domain/pairing.ts";
import { api, getResponseData, type Schemas } from "../../api/client.ts";

/** With the app's 1 s debounce, a change reaches Counter within 3 s. */
export const POLL_INTERVAL_MS = 1000;
const COUNTDOWN_INTERVAL_MS = 250;
const DEFAULT_KIND = "customer_device";

export interface PairingControl {
  kind: PairingKind;
  /** Undefined until a code is issued. */
  code: Schemas["PairingCode"] | undefined;
  codeState: Schemas["PairingCodeState"]["state"];
  remainingSeconds: number;
  isIssuing: boolean;
  error: Error | null;
  issueCode: () => void;
  selectKind: (kind: PairingKind) => void;
}

/** Counts down locally, so that a code also expires while the server is unreachable. */
function useRemainingSeconds(code: Schemas["PairingCode"] | undefined, requestedAtMs: number): number {
  const [currentSecond, setCurrentSecond] = useState(0);
  useEffect(() => {
    if (!code) return;
    const timer = setInterval(() => {
      setCurrentSecond(Math.ceil(Date.now() / 1000));
      if (Date.now() > requestedAtMs + code.remainingMs) clearInterval(timer);
    }, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [code, requestedAtMs]);
  const elapsedMs = Math.max(0, currentSecond * 1000 - requestedAtMs);
  return Math.max(0, Math.ceil(((code?.remainingMs ?? 0) - elapsedMs) / 1000));
}

/** Issues pairing codes and follows the latest one until it is used or expires. */
export function usePairingCode(storeId: string): PairingControl {
  const [nextKind, setNextKind] = useState<PairingKind>(DEFAULT_KIND);
  const issuance = useMutation({
    mutationFn: (kind: PairingKind) =>
      getResponseData(api.POST("/portal/api/pairing-codes", { body: { storeId, kind } })),
    // A store unit's pairing lasts 90 days, so that choice must not carry over to the next customer's device.
    onSuccess: () => setNextKind(DEFAULT_KIND),
  });
  const code = issuance.data;
  const { data: serverState } = useQuery({
    queryKey: ["pairingCode", code?.id],
    queryFn: code
      ? () => getResponseData(api.GET("/portal/api/pairing-codes/{codeId}", { params: { path: { codeId: code.id } } }))
      : skipToken,
    refetchInterval: ({ state: { data } }) => (data && data.state !== "unused" ? false : POLL_INTERVAL_MS),
  });
  const remainingSeconds = useRemainingSeconds(code, issuance.submittedAt);

  const reportedState = serverState?.state ?? "unused";
  const codeState = reportedState === "unused" && remainingSeconds === 0 ? "expired" : reportedState;
  const hasActiveCode = issuance.isPending || codeState === "unused";
  const kind = (hasActiveCode && issuance.variables) || nextKind;
  return {
    kind,
    code,
    codeState,
    remainingSeconds,
    isIssuing: issuance.isPending,
    error: issuance.error,
    issueCode: () => issuance.mutate(kind),
    selectKind: hasActiveCode ? issuance.mutate : setNextKind,
  };
}
