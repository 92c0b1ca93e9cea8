import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles, useTheme, type Tone } from "../theme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  details?: readonly string[];
  icon?: IconName;
  tone?: Tone;
  /** Replaces the tile that `icon` and `tone` describe. */
  leading?: ReactNode;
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
  details = [],
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isExpanded,
  accessibilityLabel,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: sizes.rowTextMinWidth * fontScale }]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {details.map((detail, index) => (
            <AppText key={index} variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ))}
          {children}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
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
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
}));
