import { Skeleton, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { Card } from "../../components/Card.tsx";
import classes from "./Overview.module.css";

const TOTAL_CARD_COUNT = 4;

/** The loading state, in the layout of the totals and the chart. */
export function OverviewSkeleton(): ReactNode {
  return (
    <Stack className={classes.figures} role="status" aria-label="Loading">
      <div className={classes.totals}>
        {Array.from({ length: TOTAL_CARD_COUNT }, (_, index) => (
          <Stack key={index} gap="sm" className={classes.total}>
            <Skeleton h={12} w="40%" />
            <Skeleton h={30} w="70%" radius="xs" />
            <Skeleton h={12} w="55%" />
          </Stack>
        ))}
      </div>
      <Card>
        <Skeleton h={16} w={150} mt="sm" mb={28} />
        <Skeleton className={classes.chart} />
      </Card>
    </Stack>
  );
}
