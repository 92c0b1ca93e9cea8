import { ColorSwatch, Group, SegmentedControl, Skeleton, Table, Text } from "@mantine/core";
import { lazy, Suspense, useState, type ReactNode } from "react";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import textClasses from "../../theme/text.module.css";
import { FigureLink } from "./FigureLink.tsx";
import { formatShortDay } from "./formatting.ts";
import classes from "./Overview.module.css";

const DailyChart = lazy(async () => ({ default: (await import("./DailyChart.tsx")).DailyChart }));

type DailyProps = Pick<Schemas["Overview"], "days">;

function LegendItem({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Group gap={6}>
      <ColorSwatch color={color} size={10} radius={3} withShadow={false} />
      <Text size="xs">{label}</Text>
    </Group>
  );
}

function DailyTable({ days }: DailyProps): ReactNode {
  return (
    <Table
      stickyHeader
      tabularNums
      verticalSpacing="sm"
      borderColor="var(--color-divider)"
      aria-label="Evaluations by day"
    >
      <Table.Thead className={textClasses.overline}>
        <Table.Tr>
          <Table.Th fw={600}>Day</Table.Th>
          <Table.Th ta="end" fw={600}>
            Evaluated
          </Table.Th>
          <Table.Th ta="end" fw={600}>
            Purchased
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {days.toReversed().map(({ day, evaluations, purchased }) => (
          <Table.Tr key={day}>
            <Table.Th scope="row" fw={400}>
              {formatShortDay(day, "short")}
            </Table.Th>
            <Table.Td ta="end">
              <FigureLink figure={evaluations} />
            </Table.Td>
            <Table.Td ta="end">
              <FigureLink figure={purchased} />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

export function DailyCard({ days }: DailyProps): ReactNode {
  const [view, setView] = useState("Chart");
  const isChart = view === "Chart";
  const actions = (
    <Group gap="md" w={{ base: "100%", xs: "auto" }}>
      {isChart && <LegendItem label="Purchased" color="var(--color-primary)" />}
      {isChart && <LegendItem label="Other" color="var(--color-chart-other)" />}
      <SegmentedControl aria-label="View" ms="auto" data={["Chart", "Table"]} value={view} onChange={setView} />
    </Group>
  );
  return (
    <Card title="Evaluations by day" actions={actions}>
      {isChart ? (
        <div className={classes.chart}>
          <Suspense fallback={<Skeleton h="100%" />}>
            <DailyChart days={days} />
          </Suspense>
        </div>
      ) : (
        <div className={classes.dailyTable}>
          <DailyTable days={days} />
        </div>
      )}
    </Card>
  );
}
