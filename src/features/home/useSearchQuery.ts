import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

/** The query is null while the search is closed. Android's back button closes the search instead of the app. */
export function useSearchQuery(): [string | null, (searchQuery: string | null) => void] {
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const isSearching = searchQuery !== null;

  useFocusEffect(
    useCallback(() => {
      if (isSearching && Platform.OS === "android") {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
          setSearchQuery(null);
          return true;
        });
        return () => subscription.remove();
      }
    }, [isSearching]),
  );

  return [searchQuery, setSearchQuery];
}
