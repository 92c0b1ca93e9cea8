import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText, Icon } from "../../../shared/components";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useTheme } from "../../../shared/theme";
import type { CameraFailure } from "./usePhotoCapture";
import { useViewfinderStyles } from "./viewfinderStyles";

/** `children` are the buttons under the message. */
export function CameraFailureMessage({
  failure,
  children,
}: {
  failure: CameraFailure;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useViewfinderStyles();
  const { sizes } = useTheme();
  const title = t(`tools.camera.failure.${failure}`);
  useAnnouncement(title);

  return (
    <ScrollView contentContainerStyle={styles.failure}>
      <Icon name="no-photography" size={sizes.tile} color="onHeader" />
      <View accessible role="alert" style={styles.failureSection}>
        <AppText variant="heading" color="onHeader" align="center">
          {title}
        </AppText>
        <AppText color="onHeader" align="center">
          {t("tools.camera.failureMessage")}
        </AppText>
      </View>
      <View style={styles.failureSection}>{children}</View>
    </ScrollView>
  );
}
