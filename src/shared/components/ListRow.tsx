import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCompactLayout } from "../hooks/useCompactLayout";
import { createThemedStyles, useTheme, type Tone } from "../theme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  /** Unlimited by default. */
  maxTitleLineCount?: number;
  details?: readonly string[];
  icon?: IconName;
  tone?: Tone;
  /** Replaces the tile that `icon` and `tone` describe. */
  leading?: ReactNode;
  /** A pill. Where space is short it moves beside the title, so that the text below keeps the full width. */
  status?: ReactNode;
  /** Wraps below the text when both do not fit on one line. */
  trailing?: ReactNode;
  onPress?: () => void;
  isExpanded?: boolean;
  /** Defaults to the row's text content. */
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function ListRow({
  title,
  maxTitleLineCount,
  details = [],
  icon,
  tone,
  leading,
  status,
  trailing,
  onPress,
  isExpanded,
  accessibilityLabel,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { fontScale } = useWindowDimensions();

  const { isNarrow } = useCompactLayout();
  const textStyle = [styles.text, { flexBasis: sizes.rowTextMinWidth * fontScale }];
  const isStatusBesideTitle = Boolean(status) && (isNarrow || Boolean(children || trailing));
  const rowStyle = [styles.row, isStatusBesideTitle && styles.topAligned];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={[styles.line, styles.body]}>
        <View style={textStyle}>
          {isStatusBesideTitle ? (
            <View style={[styles.line, styles.titleLine]}>
              <AppText variant="bodyStrong" numberOfLines={maxTitleLineCount} style={[textStyle, styles.title]}>
                {title}
              </AppText>
              {status}
            </View>
          ) : (
            <AppText variant="bodyStrong" numberOfLines={maxTitleLineCount}>
              {title}
            </AppText>
          )}
          {details.map((detail, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ))}
          {children}
        </View>
        {!isStatusBesideTitle && status}
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} aria-expanded={isExpanded} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  topAligned: { alignItems: "flex-start" },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  body: { flex: 1, alignSelf: "center" },
  titleLine: { alignItems: "flex-start", rowGap: spacing.xxs },
  // Centers the title's first line on the pill.
  title: { paddingTop: spacing.xxs },
  // The text takes the free space from a growing `trailing`, which fills a line only after wrapping.
  text: { flexGrow: 1000, flexShrink: 1, minWidth: 0 },
}));
