import { createContext, use, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles } from "../theme";
import { AppText } from "./AppText";
import { ContentColumn } from "./ContentColumn";

/** The controls scroll within this share of the height above the keyboard, so that the content stays reachable. */
const MAX_HEIGHT_RATIO = 0.5;

type FooterPlacement = "bottom" | "top";

/** `top` moves every footer under its header, for a device whose lower screen ignores touches. */
export const FooterPlacementContext = createContext<FooterPlacement>("bottom");

interface FooterProps {
  /** States what the main action does, or why it is disabled. */
  hint?: string;
  children: ReactNode;
}

export function Footer({ hint, children }: FooterProps): ReactNode {
  const styles = useStyles();
  const placement = use(FooterPlacementContext);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { isShort } = useCompactLayout();

  return (
    <View style={[styles.footer, styles[placement], placement === "bottom" && { paddingBottom: insets.bottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: (height - keyboardHeight) * MAX_HEIGHT_RATIO }}
      >
        <ContentColumn
          style={[
            styles.column,
            isShort && styles.compactColumn,
            placement === "bottom" && insets.bottom > 0 && styles.aboveSystemBar,
          ]}
        >
          {hint ? (
            <AppText variant="caption" color="textSecondary" align="center">
              {hint}
            </AppText>
          ) : null}
          {children}
        </ContentColumn>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  footer: { zIndex: 1, backgroundColor: colors.card, boxShadow: isDark ? shadows.footerDark : shadows.footer },
  bottom: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // Extends behind the header's rounded corners.
  top: {
    marginTop: -radii.header,
    paddingTop: radii.header,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  column: { gap: spacing.sm, padding: spacing.lg },
  compactColumn: { paddingVertical: spacing.sm },
  aboveSystemBar: { paddingBottom: spacing.xs },
}));
