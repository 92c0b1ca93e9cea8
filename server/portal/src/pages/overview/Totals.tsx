import { Box } from "@mantine/core";
import type { ReactNode } from "react";
import { formatDuration } from "../../../../src/domain/labels.ts";
import { formatMoney, type CurrencyFormat } from "../../../../src/domain/money.ts";
import type { Schemas } from "../../api/client.ts";
import textClasses from "../../theme/text.module.css";
import { FigureLink } from "./FigureLink.tsx";
import { formatCount, formatShare } from "./formatting.ts";
import classes from "./Overview.module.css";

export function Totals({ overview, store }: { overview: Schemas["Overview"]; store: CurrencyFormat }): ReactNode {
  const { evaluations, completed, purchases, amountPaid, medianDurationMs, days } = overview;
  // `purchases` follows the purchase date, so it is not a subset of `completed`.
  const acceptedOfferCount = days.reduce((sum, { purchased }) => sum + purchased.count, 0);
  const totals = [
    {
      label: "Evaluations",
      figure: evaluations,
      value: formatCount(evaluations.count),
      caption:
        days.length === 1
          ? `${formatCount(completed.count)} completed`
          : `${formatCount(evaluations.count / days.length)} a day`,
    },
    {
      label: "Purchased",
      figure: purchases,
      value: formatCount(purchases.count),
      caption: completed.count === 0 ? "no offers" : `${formatShare(acceptedOfferCount, completed.count)} of offers`,
    },
    {
      label: "Paid out",
      figure: purchases,
      value: formatMoney(amountPaid, store),
      caption:
        purchases.count === 0
          ? "no purchases"
          : `${formatMoney(Math.round(amountPaid / purchases.count), store)} on average`,
    },
    {
      label: "Median time",
      figure: completed,
      value: medianDurationMs === null ? "–" : formatDuration(medianDurationMs),
      caption: "from start to offer",
    },
  ];
  return (
    <Box className={classes.totals} style={{ "--value-length": Math.max(...totals.map(({ value }) => value.length)) }}>
      {totals.map(({ label, figure, value, caption }) => (
        <FigureLink key={label} figure={figure} className={classes.total}>
          <div className={textClasses.overline}>{label}</div>
          <div className={classes.totalValue}>{value}</div>
          <div className={classes.caption}>{caption}</div>
        </FigureLink>
      ))}
    </Box>
  );
}
