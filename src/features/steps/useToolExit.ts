import { useCallback } from "react";
import { useAppNavigation } from "../../navigation/routes";

/** Returns the function that closes a full-screen tool. A second call does nothing, so it cannot leave the step. */
export function useToolExit(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.pop();
    }
  }, [navigation]);
}
