import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { Illustration, type IllustrationName } from "./Illustration";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="tonal" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, padding: spacing.lg },
  text: { width: "100%", maxWidth: sizes.messageMaxWidth, gap: spacing.sm },
}));
