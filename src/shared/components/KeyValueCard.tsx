import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";

export function KeyValueCard({ entries }: { entries: { label: string; value: string }[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="rows">
      {entries.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible style={styles.row}>
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: "100%" },
}));
