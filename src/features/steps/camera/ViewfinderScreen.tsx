import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenProps } from "../../../navigation/routes";
import { AppText, IconButton } from "../../../shared/components";
import { SessionLoader } from "../../../shared/components/record/SessionLoader";
import type { Lens } from "../../../shared/domain/enums";
import type { Session } from "../../../shared/domain/session";
import { useAnnouncement } from "../../../shared/hooks/useAnnouncement";
import { useDevice } from "../../../shared/hooks/useDevice";
import { useGoBack } from "../../../shared/hooks/useGoBack";
import { DARK_THEME } from "../../../shared/theme/themes";
import { ThemeContext } from "../../../shared/theme/useTheme";
import { useIsActive } from "../useActiveEffect";
import { LensCapture } from "./LensCapture";
import { useViewfinderStyles } from "./viewfinderStyles";

/** The viewfinder is black in both color schemes, so its controls always take the dark theme. */
export function ViewfinderScreen({ route }: ScreenProps<"Viewfinder">): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t("status.step.camera")}>
      {(session) => (
        <ThemeContext value={DARK_THEME}>
          <LensSequence session={session} initialLens={route.params.lens} />
        </ThemeContext>
      )}
    </SessionLoader>
  );
}

/** After a photo it continues with the other lens if that has none, and otherwise closes. */
function LensSequence({ session, initialLens }: { session: Session; initialLens: Lens }): ReactNode {
  const { t } = useTranslation();
  const styles = useViewfinderStyles();
  const insets = useSafeAreaInsets();
  const closeTool = useGoBack();
  const { haptics } = useDevice();
  const isActive = useIsActive();
  const [lens, setLens] = useState(initialLens);
  const [savedTitle, setSavedTitle] = useState<string>();
  const otherLens = lens === "front" ? "rear" : "front";
  const hasOtherPhoto = session.photos.some((photo) => photo.lens === otherLens);
  const title = t(`record.photoTitle.${session.evaluationTarget}.${lens}`);
  const switchAction = {
    label: t(`tools.camera.switchTo.${session.evaluationTarget}.${otherLens}`),
    onPress: () => setLens(otherLens),
  };
  const savedMessage = savedTitle && t("tools.camera.saved", { title: savedTitle });
  useAnnouncement(savedMessage ? `${savedMessage}\n${title}` : title);

  function handleSaved(): void {
    haptics.playFeedback("success");
    if (hasOtherPhoto) {
      closeTool();
    } else {
      setSavedTitle(title);
      setLens(otherLens);
    }
  }

  return (
    <View
      onAccessibilityEscape={closeTool}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.toolbar}>
        <IconButton icon="close" label={t("common.close")} variant="overlay" onPress={closeTool} />
        <AppText role="heading" variant="heading" color="onHeader" align="center" style={styles.title}>
          {title}
        </AppText>
      </View>
      {isActive && (
        <LensCapture
          key={lens}
          session={session}
          lens={lens}
          savedMessage={savedMessage}
          switchAction={switchAction}
          onSaved={handleSaved}
          onCancel={closeTool}
        />
      )}
    </View>
  );
}
