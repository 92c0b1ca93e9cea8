import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, GRADE_TONES } from "..";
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
  const { t } = useTranslation();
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
        {/* The badge of this grade is an icon, unlike the letters of the others. */}
        {record.finalGrade === "parts" && (
          <AppText aria-hidden variant="bodyStrong" color={GRADE_TONES.parts}>
            {t("status.grade.parts")}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
