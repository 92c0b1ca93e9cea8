import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createThemedStyles, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { ZoomableView } from "./ZoomableView";

interface PhotoViewerProps {
  uri: string;
  title: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, title, onClose }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  useAnnouncement(failedUri === uri ? t("common.photoViewer.unavailable") : undefined);

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.toolbar}>
        <IconButton icon="close" label={t("common.close")} variant="overlay" onPress={onClose} />
        <AppText role="heading" variant="heading" color="onHeader" align="center" style={styles.title}>
          {title}
        </AppText>
      </View>
      {failedUri === uri ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="broken-image" size={sizes.tileLarge} color="onHeader" />
          <AppText color="onHeader" align="center">
            {t("common.photoViewer.unavailable")}
          </AppText>
        </View>
      ) : (
        <>
          <ZoomableView>
            {/* A disk cache would keep a copy of the photo after the store's data is removed. */}
            <Image
              accessible
              accessibilityLabel={title}
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              onError={() => setFailedUri(uri)}
              style={styles.photo}
            />
          </ZoomableView>
          <AppText variant="caption" color="onHeader" align="center" style={styles.hint}>
            {t("common.photoViewer.hint")}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, toolColors }) => ({
  viewer: { flex: 1, backgroundColor: toolColors.backdrop },
  toolbar: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1, marginRight: sizes.touchTarget },
  photo: { flex: 1, pointerEvents: "none" },
  hint: { padding: spacing.lg },
  error: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, padding: spacing.xxl },
}));
