import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, TouchMap } from "..";
import { TOUCH_COLUMN_COUNT, TOUCH_ROW_COUNT } from "../../domain/touchGrid";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useIsTablet } from "../../hooks/useIsTablet";
import type { RecordViewModel } from "../../record/recordViewModel";
import { useTheme } from "../../theme";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { useRecordStyles } from "./recordStyles";

interface TouchMapFigureProps {
  cellMap: string;
  height: number;
  /** Fills a row of its own, with the caption beside the map instead of below it. */
  isFullWidth: boolean;
}

function TouchMapFigure({ cellMap, height, isFullWidth }: TouchMapFigureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useRecordStyles();
  const width = (height * TOUCH_COLUMN_COUNT) / TOUCH_ROW_COUNT;
  return (
    <View style={isFullWidth ? styles.touchMapRow : styles.touchMapColumn}>
      <TouchMap cellMap={cellMap} label={t("record.touchMap")} width={width} />
      {isFullWidth ? (
        <View aria-hidden style={styles.touchMapText}>
          <AppText variant="bodyStrong">{t("record.touchMap")}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t("record.touchMapLegend")}
          </AppText>
        </View>
      ) : (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {t("record.touchMap")}
        </AppText>
      )}
    </View>
  );
}

/** The photos and the touch map. Renders nothing when the record has neither. */
export function RecordMedia({ record: { photos, touchCellMap } }: { record: RecordViewModel }): ReactNode {
  const styles = useRecordStyles();
  const { sizes } = useTheme();
  const { isNarrow } = useCompactLayout();
  const isTablet = useIsTablet();
  const height = isTablet ? sizes.lensPhoto : sizes.recordPhoto;
  if (photos.length === 0 && touchCellMap === null) {
    return null;
  }
  return (
    <Card style={styles.media}>
      {photos.map(({ photo, title }) => (
        <View key={photo.id} style={[styles.photoItem, isNarrow && styles.halfWidth]}>
          <PhotoThumbnail photo={photo} title={title} style={{ minHeight: height }} />
          <AppText aria-hidden variant="caption" color="textSecondary" align="center">
            {title}
          </AppText>
        </View>
      ))}
      {touchCellMap !== null && (
        <TouchMapFigure cellMap={touchCellMap} height={height} isFullWidth={isNarrow || photos.length === 0} />
      )}
    </Card>
  );
}
