import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme";
import { Button, type ButtonAction } from "./Button";
import { CenteredMessage } from "./CenteredMessage";
import { Illustration, type IllustrationName } from "./Illustration";

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration && <Illustration name={illustration} />}
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} variant="tonal" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, padding: spacing.lg },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
}));
