import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns a function that closes the calling screen, and does nothing once that screen is closing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // The second tap of a double tap arrives during the transition, and would close the previous screen too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
