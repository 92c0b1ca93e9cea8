import { useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useSyncExternalStore, type EffectCallback } from "react";
import type { RouteParameters } from "../../navigation/routes";
import { useDevice } from "../../shared/hooks/useDevice";

/** Whether the app is in the foreground with the caller's screen, or `childRouteName`, on top of the stack. */
export function useIsActive(childRouteName?: keyof RouteParameters): boolean {
  const { appLifecycle } = useDevice();
  const route = useRoute();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  const topRoute = useNavigationState((state) => state.routes[state.index]);
  return isInForeground && (topRoute?.key === route.key || topRoute?.name === childRouteName);
}

/** Runs `effect` each time the screen becomes active, and its cleanup on blur, background and unmount. */
export function useActiveEffect(effect: EffectCallback, childRouteName?: keyof RouteParameters): void {
  const isActive = useIsActive(childRouteName);
  const runEffect = useEffectEvent(effect);
  useEffect(() => (isActive ? runEffect() : undefined), [isActive]);
}
