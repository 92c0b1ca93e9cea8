import { useSessionStorage } from "@mantine/hooks";
import { getDraftKey } from "../session/drafts.ts";
import { useSession } from "../session/useSession.ts";

/** State of one user in one tab that survives a navigation, a reload and an expired sign-in. Sign-out clears it. */
export function useStoredState<Value>(name: string, defaultValue: Value): [Value, (value: Value) => void] {
  const { user } = useSession();
  const key = getDraftKey(user.id, name);
  const [value, setValue] = useSessionStorage({ key, defaultValue, getInitialValueInEffect: false });
  return [value, setValue];
}
