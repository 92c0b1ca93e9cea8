import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme";

type TouchableProps = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** The base of every control: a `Pressable` with the button role and pressed feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const useStyles = createThemedStyles(({ opacities }) => ({
  pressed: { opacity: opacities.pressed },
}));
