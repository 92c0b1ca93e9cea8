import "@mantine/charts/styles.layer.css";
import { BarChart } from "@mantine/charts";
import { Paper, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";
import { Rectangle, type BarShapeProps } from "recharts";
import { buildEvaluationsPath } from "../../../../src/domain/evaluationFilter.ts";
import type { Schemas } from "../../api/client.ts";
import { formatCount, formatShortDay } from "./formatting.ts";

type Days = Schemas["Overview"]["days"];

const MAX_BAR_RADIUS = 6;

function DayTooltip({ entry }: { entry: Days[number] | undefined }): ReactNode {
  if (!entry) return null;
  return (
    <Paper withBorder shadow="md" radius="sm" px="sm" py="xs">
      <Text size="sm" fw={600}>
        {formatShortDay(entry.day, "short")}
      </Text>
      <Text size="sm" c="dimmed">
        {formatCount(entry.evaluations.count)} evaluated · {formatCount(entry.purchased.count)} purchased
      </Text>
    </Paper>
  );
}

/** A click on a day opens its list. The card's table view has the same links for keyboards and screen readers. */
export function DailyChart({ days }: { days: Days }): ReactNode {
  const navigate = useNavigate();
  const findEntry = (day: unknown) => days.find((entry) => entry.day === day);
  const data = days.map(({ day, evaluations, purchased }) => ({
    day,
    purchased: purchased.count,
    other: evaluations.count - purchased.count,
  }));

  function renderSegment(seriesName: string, shape: BarShapeProps) {
    const isTopSegment = seriesName === "other" || data[shape.index]?.other === 0;
    const radius = isTopSegment ? Math.min(MAX_BAR_RADIUS, shape.width / 4) : 0;
    return <Rectangle {...shape} radius={[radius, radius, 0, 0]} />;
  }

  return (
    <BarChart
      role="img"
      aria-label="Bar chart of evaluations by day. The table view lists its values."
      h="100%"
      type="stacked"
      data={data}
      dataKey="day"
      series={[
        { name: "purchased", color: "var(--color-primary)" },
        { name: "other", color: "var(--color-chart-other)" },
      ]}
      textColor="var(--color-text-secondary)"
      gridColor="var(--color-divider)"
      cursorFill="var(--color-inset)"
      strokeDasharray={0}
      tickLine="none"
      maxBarWidth={64}
      xAxisProps={{
        tickFormatter: (day: string) => formatShortDay(day),
        interval: "equidistantPreserveStart",
        minTickGap: 40,
      }}
      yAxisProps={{ allowDecimals: false, width: 40, tickFormatter: formatCount }}
      tooltipProps={{ content: ({ label }) => <DayTooltip entry={findEntry(label)} /> }}
      barProps={({ name }) => ({ shape: (shape: BarShapeProps) => renderSegment(name, shape) })}
      barChartProps={{
        accessibilityLayer: false,
        barCategoryGap: "13%",
        margin: { top: 10 },
        style: { cursor: "pointer" },
        onClick: ({ activeLabel }) => {
          const entry = findEntry(activeLabel);
          if (entry) void navigate(buildEvaluationsPath(entry.evaluations.filter));
        },
      }}
    />
  );
}
