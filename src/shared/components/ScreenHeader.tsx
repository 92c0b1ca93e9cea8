import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles } from "../theme";
import { AppText, MaxFontScaleContext } from "./AppText";
import { BrandGradient } from "./BrandGradient";
import { ContentColumn } from "./ContentColumn";
import { IconButton, type IconButtonProps } from "./IconButton";

/** The header does not scroll, so larger text would leave no room for the content. */
const MAX_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  leftAction?: IconButtonProps;
  rightAction?: IconButtonProps;
  /** Replaces the centered title with left-aligned content. */
  content?: ReactNode;
  /** Drawn across the header's bottom edge. */
  overlap?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leftAction,
  rightAction,
  content,
  overlap,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useCompactLayout();
  // Keeps the title centered when only one side has an action.
  const spacer = content ? null : <View style={styles.spacer} />;

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.container}>
        <View style={[styles.header, { paddingTop: insets.top }, Boolean(overlap) && styles.overlapped]}>
          <BrandGradient />
          <ContentColumn style={[styles.column, isShort && styles.compactColumn]}>
            <View style={styles.row}>
              {leftAction ? <IconButton {...leftAction} variant="header" /> : spacer}
              <View style={styles.center}>
                {content ?? (
                  <View style={styles.titlePill}>
                    <AppText role="heading" variant="bodyStrong" color="onHeader" align="center">
                      {title}
                    </AppText>
                  </View>
                )}
              </View>
              {rightAction ? <IconButton {...rightAction} variant="header" /> : spacer}
            </View>
            {children}
          </ContentColumn>
        </View>
        {overlap ? <ContentColumn style={styles.overlap}>{overlap}</ContentColumn> : null}
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  container: { zIndex: 2 },
  header: { overflow: "hidden", borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header },
  overlapped: { paddingBottom: sizes.headerOverlap },
  column: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  compactColumn: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  spacer: { width: sizes.touchTarget },
  center: { flex: 1 },
  titlePill: {
    alignSelf: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - borderWidths.thin,
    borderRadius: radii.header,
    borderWidth: borderWidths.thin,
    borderColor: colors.headerOutline,
    backgroundColor: colors.headerControl,
  },
  overlap: { marginTop: -sizes.headerOverlap, paddingHorizontal: spacing.lg },
}));
