import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, TouchMap } from "..";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import type { RecordViewModel } from "../../record/recordViewModel";
import { useTheme } from "../../theme";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { useRecordStyles } from "./recordStyles";

/** The photos and the touch map. Renders nothing when the record has neither. */
export function RecordMedia({ record: { photos, touchCellMap } }: { record: RecordViewModel }): ReactNode {
  const { t } = useTranslation();
  const styles = useRecordStyles();
  const { sizes } = useTheme();
  const { isNarrow } = useCompactLayout();
  if (photos.length === 0 && touchCellMap === null) {
    return null;
  }
  return (
    <Card style={styles.media}>
      {photos.map(({ photo, title }) => (
        <View key={photo.id} style={[styles.photoItem, isNarrow && styles.halfWidth]}>
          <PhotoThumbnail photo={photo} title={title} style={styles.photo} />
          <AppText variant="caption" color="textSecondary" align="center">
            {title}
          </AppText>
        </View>
      ))}
      {touchCellMap !== null && (
        <View style={styles.mediaItem}>
          <TouchMap cellMap={touchCellMap} label={t("record.touchMap")} width={sizes.thumbnail} />
          <AppText aria-hidden variant="caption" color="textSecondary">
            {t("record.touchMap")}
          </AppText>
        </View>
      )}
    </Card>
  );
}
