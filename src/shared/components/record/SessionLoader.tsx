import type { ReactNode } from "react";
import type { Session } from "../../domain/session";
import { useSession } from "../../hooks/useSession";
import { BackHeader, ErrorState, LoadingState, Screen } from "..";

interface SessionLoaderProps {
  sessionId: string;
  /** The header title while the session loads. */
  title: string;
  /** Rendered when the session is not stored on this device. */
  remoteSession?: Session;
  children(session: Session): ReactNode;
}

export function SessionLoader({ sessionId, title, remoteSession, children }: SessionLoaderProps): ReactNode {
  const { data: localSession, isPending, refetch } = useSession(sessionId);
  const session = localSession ?? remoteSession;
  if (session !== undefined) {
    return children(session);
  }
  return (
    <Screen header={<BackHeader title={title} />}>
      {isPending ? <LoadingState /> : <ErrorState onRetry={() => void refetch()} />}
    </Screen>
  );
}
