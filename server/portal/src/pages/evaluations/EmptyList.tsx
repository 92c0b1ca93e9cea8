import { Button } from "@mantine/core";
import { mdiClipboardCheckOutline, mdiMagnify } from "@mdi/js";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { buildEvaluationsPath } from "../../../../src/domain/evaluationFilter.ts";
import { StateMessage } from "../../components/StateMessage.tsx";
import { CounterButton } from "../../components/states.tsx";
import { useSession } from "../../session/useSession.ts";
import { describeScope } from "./filterLabels.ts";
import { useEvaluationFilter } from "./useEvaluationFilter.ts";

/** States which stores and dates were searched, and offers a wider scope. */
export function EmptyList(): ReactNode {
  const { user, store } = useSession();
  const { filter, filters, hasFilters } = useEvaluationFilter();
  const { search, ...otherFilters } = filters;
  const isNarrowed = Object.keys(otherFilters).length > 0;
  const hint = isNarrowed
    ? "The filters above narrow the list."
    : "For an IMEI or serial, enter all of it or its last 4 or more characters.";

  if (!hasFilters) {
    return (
      <StateMessage
        icon={mdiClipboardCheckOutline}
        title="No evaluations yet"
        description={`Pair a device at the Counter to start the first one at ${store.name}.`}
        action={<CounterButton />}
      />
    );
  }
  return (
    <StateMessage
      icon={mdiMagnify}
      tone="neutral"
      title="No evaluations match"
      description={`Searched: ${describeScope(filter, user.stores)}. ${hint}`}
      action={
        isNarrowed && (
          <Button component={Link} to={buildEvaluationsPath({ search })} replace variant="default">
            {search ? "Search without filters" : "Clear filters"}
          </Button>
        )
      }
    />
  );
}
