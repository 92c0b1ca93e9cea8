import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Icon, Touchable } from "../../../shared/components";
import { PhotoThumbnail } from "../../../shared/components/record/PhotoThumbnail";
import type { Lens } from "../../../shared/domain/enums";
import type { Session } from "../../../shared/domain/session";
import { useCompactLayout } from "../../../shared/hooks/useCompactLayout";
import { useTheme } from "../../../shared/theme";
import { useToolScale } from "../useToolScale";
import { useCameraToolStyles } from "./cameraToolStyles";

interface LensColumnProps {
  session: Session;
  lens: Lens;
  isDisabled: boolean;
  onOpenViewfinder(): Promise<void>;
}

export function LensColumn({ session, lens, isDisabled, onOpenViewfinder }: LensColumnProps): ReactNode {
  const { t } = useTranslation();
  const styles = useCameraToolStyles();
  const { sizes } = useTheme();
  const { isNarrow, isShort } = useCompactLayout();
  const photo = session.photos.find((candidate) => candidate.lens === lens);
  const wasDropped = session.droppedPhotoLenses.includes(lens);
  const title = t(`record.photoTitle.${session.evaluationTarget}.${lens}`);
  const isRetake = photo !== undefined || wasDropped;
  const actionLabel = t(isRetake ? "tools.camera.retake" : "tools.camera.capture");
  const height = useToolScale() * (isShort || isDisabled ? sizes.thumbnail : sizes.lensPhoto);

  return (
    <View style={styles.column}>
      {photo ? (
        <PhotoThumbnail photo={photo} title={title} style={{ minHeight: height }} />
      ) : (
        // Not a separate control for screen readers, which have the button below.
        <Touchable
          testID={`${lens}-frame`}
          role="none"
          accessible={false}
          tabIndex={-1}
          disabled={isDisabled}
          onPress={() => void onOpenViewfinder()}
          style={[styles.emptyFrame, { minHeight: height }]}
        >
          <Icon
            name={wasDropped ? "broken-image" : "photo-camera"}
            size={sizes.iconLarge}
            color={wasDropped ? "warning" : "textSecondary"}
          />
          {wasDropped && (
            <AppText variant="caption" color="warning" align="center">
              {t("tools.camera.photoDropped")}
            </AppText>
          )}
        </Touchable>
      )}
      <AppText variant="bodyStrong" align="center" style={styles.title}>
        {title}
      </AppText>
      <Button
        isCompact
        variant={photo ? "secondary" : "tonal"}
        // Beside the icon, large text would break within a word.
        icon={isRetake && !isNarrow ? "refresh" : undefined}
        label={actionLabel}
        accessibilityLabel={t("record.labelledValue", { label: actionLabel, value: title })}
        isDisabled={isDisabled}
        onPress={onOpenViewfinder}
        style={styles.button}
      />
    </View>
  );
}
