import { Box } from "@mantine/core";
import { mdiChevronRight } from "@mdi/js";
import type { ReactNode } from "react";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { Icon } from "../../components/Icon.tsx";
import { FigureLink } from "./FigureLink.tsx";
import { formatCount } from "./formatting.ts";
import classes from "./Overview.module.css";

export function AlertsCard({ alerts }: Pick<Schemas["Overview"], "alerts">): ReactNode {
  const rows = [
    { label: "No outcome recorded", figure: alerts.noOutcome },
    { label: "Photos missing", figure: alerts.missingPhotos },
    { label: "Open for over an hour", figure: alerts.openOverHour },
    { label: "Purchased without a serial", figure: alerts.missingSerial },
  ];
  return (
    <Card title="Needs attention">
      {rows.map(({ label, figure }) => (
        <FigureLink key={label} figure={figure} className={classes.alertRow}>
          <Box flex={1}>{label}</Box>
          <div className={classes.alertCount} data-active={figure.count > 0 || undefined}>
            {formatCount(figure.count)}
          </div>
          <Icon path={mdiChevronRight} />
        </FigureLink>
      ))}
    </Card>
  );
}
