import { createThemedStyles } from "../../../shared/theme";

export const useConnectivityStyles = createThemedStyles(({ spacing }) => ({
  bluetoothState: { alignItems: "flex-start", paddingTop: spacing.xs },
}));
