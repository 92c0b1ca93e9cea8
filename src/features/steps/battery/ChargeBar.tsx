import type { ReactNode } from "react";
import { View } from "react-native";
import { useBatteryStyles } from "./batteryStyles";

/** Replaces `ChargeGauge` on a short screen, where the ring would push the charging state behind the footer. */
export function ChargeBar({ levelPercent, children }: { levelPercent: number; children: ReactNode }): ReactNode {
  const styles = useBatteryStyles();
  return (
    <>
      {children}
      <View aria-hidden style={styles.barTrack}>
        <View style={[styles.barFill, { width: `${levelPercent}%` }]} />
      </View>
    </>
  );
}
