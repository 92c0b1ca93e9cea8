import { Box, Text, VisuallyHidden } from "@mantine/core";
import type { ReactNode } from "react";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { FigureLink } from "./FigureLink.tsx";
import { formatCount, formatShare } from "./formatting.ts";
import classes from "./Overview.module.css";

interface ShareCardProps {
  title: string;
  rows: { label: string; figure: Schemas["Figure"] }[];
  /** The denominator of each row's percentage. */
  totalCount: number;
  barColor: string;
  emptyText: string;
}

/** Horizontal bars, scaled to the largest row. */
export function ShareCard({ title, rows, totalCount, barColor, emptyText }: ShareCardProps): ReactNode {
  const maxCount = Math.max(0, ...rows.map(({ figure }) => figure.count));
  return (
    <Card title={title}>
      {maxCount === 0 ? (
        <Text c="dimmed" size="sm">
          {emptyText}
        </Text>
      ) : (
        <div className={classes.shares}>
          {rows.map(({ label, figure }) => (
            <FigureLink key={label} figure={figure} className={classes.shareRow}>
              <div>{label}</div>
              <div className={classes.barTrack}>
                <Box bg={barColor} w={`${(figure.count / maxCount) * 100}%`} miw={figure.count > 0 ? 10 : 0} />
              </div>
              <Box fw={600} ta="end">
                {formatCount(figure.count)}
                <VisuallyHidden> of {formatCount(totalCount)}</VisuallyHidden>
              </Box>
              <Box c="dimmed" ta="end">
                {formatShare(figure.count, totalCount)}
              </Box>
            </FigureLink>
          ))}
        </div>
      )}
    </Card>
  );
}
