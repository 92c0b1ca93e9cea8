import { Button } from "@mantine/core";
import { mdiAlertCircleOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { Card } from "../components/Card.tsx";
import { StateMessage } from "../components/StateMessage.tsx";
import { PublicLayout } from "./PublicLayout.tsx";

/** Shown for a render error or a page script that failed to load, as happens after a server upgrade. */
export function ErrorBoundary(): ReactNode {
  return (
    <PublicLayout>
      <Card>
        <StateMessage
          icon={mdiAlertCircleOutline}
          tone="danger"
          title="This page didn’t open"
          description="Saved records are not affected. Check your connection, then reload."
          action={<Button onClick={() => window.location.reload()}>Reload</Button>}
        />
      </Card>
    </PublicLayout>
  );
}
