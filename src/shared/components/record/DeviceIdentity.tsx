import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "..";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import type { RecordViewModel } from "../../record/recordViewModel";
import { useRecordStyles } from "./recordStyles";

interface DeviceIdentityProps {
  record: RecordViewModel;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The model, the serials and, once completed, the offer. */
export function DeviceIdentity({ record, leading, trailing }: DeviceIdentityProps): ReactNode {
  const styles = useRecordStyles();
  const { isNarrow } = useCompactLayout();
  return (
    <View style={styles.identity}>
      {leading}
      <View style={styles.identityText}>
        <AppText role="heading" variant="heading">
          {record.session.deviceLabel}
        </AppText>
        {record.serials.map((serial, index) => (
          <AppText key={index} selectable variant="monoCaption" color="textSecondary">
            {serial}
          </AppText>
        ))}
        {record.offerText !== null && (
          <AppText variant={isNarrow ? "title" : "figure"} numberOfLines={1} adjustsFontSizeToFit>
            {record.offerText}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
