import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View, type ViewProps } from "react-native";
import { AppText, Icon, Touchable } from "..";
import { useAppNavigation } from "../../../navigation/routes";
import { getErrorCode } from "../../domain/appError";
import type { Photo } from "../../domain/session";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { useTheme } from "../../theme";
import { useRecordStyles } from "./recordStyles";

interface PhotoThumbnailProps extends Pick<ViewProps, "style"> {
  photo: Photo;
  title: string;
}

/** A tap opens the photo viewer, or repeats a failed download. A lost photo is not a control. `style` sets the size. */
export function PhotoThumbnail({ photo, title, style }: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useRecordStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { data: uri, error, isFetching, refetch } = usePhotoUri(photo);

  if (uri !== undefined) {
    return (
      <Touchable
        aria-label={t("record.openPhoto", { title })}
        onPress={() => navigation.navigate("Photo", { photo, title })}
        style={[styles.thumbnail, style]}
      >
        {/* A disk cache would leave a copy on the device after the photo is deleted. */}
        <Image source={{ uri }} alt="" cachePolicy="none" contentFit="cover" style={styles.thumbnailImage} />
      </Touchable>
    );
  }
  if (getErrorCode(error) === "photo_missing") {
    return (
      <View
        accessible
        role="img"
        aria-label={t("record.labelledValue", { label: title, value: t("record.photoLost") })}
        style={[styles.thumbnail, style]}
      >
        <Icon name="hide-image" color="textSecondary" />
        <AppText variant="caption" color="textSecondary" align="center">
          {t("record.photoLost")}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t("record.labelledValue", {
        label: title,
        value: t(isFetching ? "common.loading" : "record.photoUnavailable"),
      })}
      disabled={isFetching}
      onPress={() => void refetch()}
      style={[styles.thumbnail, style]}
    >
      {isFetching ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <>
          <Icon name="cloud-off" color="textSecondary" />
          <AppText variant="caption" color="textSecondary" align="center">
            {t("record.photoUnavailable")}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
