import { useNavigationState } from "@react-navigation/native";

/** Home stays mounted under the steps. It disables its queries meanwhile, or every keystroke would refetch them. */
export function useIsEditingSession(): boolean {
  return useNavigationState(({ routes }) => routes.some(({ name }) => name === "Step"));
}
