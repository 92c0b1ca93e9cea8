import { Button, Stack, Title } from "@mantine/core";
import { mdiClipboardCheckOutline, mdiPlus } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api, getResponseData } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { Icon } from "../../components/Icon.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { Pager } from "../../components/Pager.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { StateMessage } from "../../components/StateMessage.tsx";
import { useCursorPaging } from "../../hooks/useCursorPaging.ts";
import { useSession } from "../../session/useSession.ts";
import textClasses from "../../theme/text.module.css";
import classes from "./Counter.module.css";
import { EvaluationCard } from "./EvaluationCard.tsx";
import { PairingCard } from "./PairingCard.tsx";
import { POLL_INTERVAL_MS, usePairingCode } from "./usePairingCode.ts";

/** A refetch without data replaces the error with the loading state, so frequent ones would flicker. */
const LOAD_RETRY_INTERVAL_MS = 15_000;

function StoreCounter({ storeId }: { storeId: string }): ReactNode {
  const pairing = usePairingCode(storeId);
  const paging = useCursorPaging(storeId);
  const query = { storeId, cursor: paging.cursor };
  const evaluationsQuery = useQuery({
    queryKey: ["counter", query],
    queryFn: () => getResponseData(api.GET("/portal/api/counter", { params: { query } })),
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL_MS : LOAD_RETRY_INTERVAL_MS),
  });

  return (
    <div className={classes.page}>
      <PageHeader
        title="Counter"
        description="Pair a device and follow it through to the offer."
        actions={
          <Button leftSection={<Icon path={mdiPlus} />} onClick={pairing.issueCode}>
            Pair a device
          </Button>
        }
      />
      <div className={classes.columns}>
        <PairingCard pairing={pairing} />
        <div className={classes.list}>
          <Title order={2} mb="sm" className={textClasses.overline}>
            Today at this store
          </Title>
          <QueryState query={evaluationsQuery}>
            {({ items, nextCursor }) => (
              <>
                <Stack gap="sm">
                  {items.map((evaluation) => (
                    <EvaluationCard key={evaluation.id} evaluation={evaluation} />
                  ))}
                </Stack>
                {items.length === 0 && (
                  <Card className={classes.emptyList}>
                    <StateMessage
                      icon={mdiClipboardCheckOutline}
                      tone="neutral"
                      title="No evaluations yet today"
                      description="Start one on a paired device and it appears here, step by step."
                    />
                  </Card>
                )}
                <Pager paging={paging} nextCursor={nextCursor} />
              </>
            )}
          </QueryState>
        </div>
      </div>
    </div>
  );
}

export function CounterPage(): ReactNode {
  const { store } = useSession();
  // The key discards one store's pairing code when another store is selected.
  return <StoreCounter key={store.id} storeId={store.id} />;
}
