import { use, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, useTheme } from "../theme";
import { BrandGradient } from "./BrandGradient";
import { ContentColumn } from "./ContentColumn";
import { FooterPlacementContext } from "./Footer";

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  background?: "page" | "gradient";
  /** Additional height below the focused field that stays above the keyboard. */
  extraKeyboardMargin?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  background = "page",
  extraKeyboardMargin = 0,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const footerPlacement = use(FooterPlacementContext);
  const { radii, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasBottomFooter = Boolean(footer) && footerPlacement === "bottom";
  const footerHeightAboveKeyboard = hasBottomFooter ? footerHeight - insets.bottom : 0;
  // The scroll view extends behind the rounded corners of the header and the footer.
  const topOverlap = header ? radii.header : 0;
  const bottomOverlap = hasBottomFooter ? radii.card : 0;
  const bottomInset = hasBottomFooter ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: header ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {background === "gradient" && <BrandGradient variant="screen" />}
      {header}
      {footerPlacement === "top" && footer}
      {isScrollable ? (
        <View style={[styles.fill, { marginTop: -topOverlap, marginBottom: -bottomOverlap }]}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            // The margin below the caret keeps the focused field's error message visible.
            bottomOffset={footerHeightAboveKeyboard + sizes.touchTarget + extraKeyboardMargin}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingTop: topOverlap, paddingBottom: bottomOverlap + bottomInset },
            ]}
          >
            <ContentColumn style={styles.paddedColumn}>{children}</ContentColumn>
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
          <ContentColumn style={[styles.fill, { paddingBottom: bottomInset }]}>{children}</ContentColumn>
        </KeyboardAvoidingView>
      )}
      {hasBottomFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  paddedColumn: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
