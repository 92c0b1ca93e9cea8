import { Button, Group, Skeleton, Stack } from "@mantine/core";
import { mdiCloudAlertOutline, mdiFileQuestionOutline, mdiLockOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { ApiError } from "../api/client.ts";
import { getErrorMessage } from "../api/errorMessages.ts";
import { Card } from "./Card.tsx";
import { StateMessage } from "./StateMessage.tsx";

const SKELETON_ROW_WIDTHS = ["55%", "40%", "62%", "35%"];

const homeButton = (
  <Button component={Link} to="/" variant="default">
    Go to the start page
  </Button>
);

/** The action of an empty state that a first evaluation ends. */
export function CounterButton(): ReactNode {
  return (
    <Button component={Link} to="/counter">
      Go to Counter
    </Button>
  );
}

export function LoadingState(): ReactNode {
  return (
    <Card>
      <Stack gap="xl" role="status" aria-label="Loading">
        {SKELETON_ROW_WIDTHS.map((width) => (
          <Group key={width} wrap="nowrap">
            <Skeleton w={40} h={40} radius="sm" />
            <Stack gap="xs" flex={1}>
              <Skeleton h={14} w={width} />
              <Skeleton h={10} w="25%" />
            </Stack>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}

export function ForbiddenState(): ReactNode {
  return (
    <Card>
      <StateMessage
        icon={mdiLockOutline}
        tone="warning"
        title="You don’t have access to this"
        description="Your role or your stores don’t include it. Ask a manager or an owner if you need it."
        action={homeButton}
      />
    </Card>
  );
}

export function NotFoundState(): ReactNode {
  return (
    <Card>
      <StateMessage
        icon={mdiFileQuestionOutline}
        tone="neutral"
        title="We couldn’t find that"
        description="Check the address. It may also belong to a store that you aren’t assigned to."
        action={homeButton}
      />
    </Card>
  );
}

/** Shows a failed read. Status 403 and 404 have their own states, since a retry cannot fix them. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  if (error instanceof ApiError && error.status === 403) return <ForbiddenState />;
  if (error instanceof ApiError && error.status === 404) return <NotFoundState />;
  return (
    <Card>
      <div role="alert">
        <StateMessage
          icon={mdiCloudAlertOutline}
          tone="danger"
          title="This didn’t load"
          description={getErrorMessage(error)}
          action={<Button onClick={onRetry}>Try again</Button>}
        />
      </div>
    </Card>
  );
}
