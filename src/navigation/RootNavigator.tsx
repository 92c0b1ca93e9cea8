import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { HomeScreen } from "../features/home/HomeScreen";
import { MenuScreen } from "../features/menu/MenuScreen";
import { EditDetailsScreen } from "../features/newSession/EditDetailsScreen";
import { NewSessionScreen } from "../features/newSession/NewSessionScreen";
import { PairingScreen } from "../features/pairing/PairingScreen";
import { UnpairedScreen } from "../features/pairing/UnpairedScreen";
import { useUnpairingResult } from "../features/pairing/useUnpairingResult";
import { PhotoScreen } from "../features/sessionDetail/PhotoScreen";
import { SessionDetailScreen } from "../features/sessionDetail/SessionDetailScreen";
import { ViewfinderScreen } from "../features/steps/camera/ViewfinderScreen";
import { DisplayColorsScreen } from "../features/steps/display/DisplayColorsScreen";
import { StepScreen } from "../features/steps/StepScreen";
import { TouchGridScreen } from "../features/steps/touch/TouchGridScreen";
import { CancelSessionScreen } from "../features/summary/CancelSessionScreen";
import { SummaryScreen } from "../features/summary/SummaryScreen";
import { PairingContext, useStoredPairing } from "../shared/hooks/usePairing";
import type { RouteParameters } from "./routes";
import { useNavigationTheme } from "./useNavigationTheme";
import { usePairingLinks } from "./usePairingLinks";

const Stack = createNativeStackNavigator<RouteParameters>();

// Info.plist has UIViewControllerBasedStatusBarAppearance set to true, so iOS takes the status bar from the top screen's
// options. The <StatusBar> of BrandGradient is for the startup screens outside this stack.
const DEFAULT_OPTIONS: NativeStackNavigationOptions = { headerShown: false, statusBarStyle: "light" };

const FULL_SCREEN_TOOL_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  gestureEnabled: false,
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

/** One stack, whose routes follow the pairing. */
export function RootNavigator(): ReactNode {
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const theme = useNavigationTheme();
  const pairing = useStoredPairing();
  const { unpairing } = useUnpairingResult();
  usePairingLinks(navigationRef);

  return (
    <PairingContext value={pairing}>
      <NavigationContainer ref={navigationRef} theme={theme}>
        <Stack.Navigator screenOptions={DEFAULT_OPTIONS}>
          {pairing === null ? (
            <Stack.Group screenOptions={{ animation: "fade" }}>
              {unpairing === null ? (
                <Stack.Screen name="Pairing" component={PairingScreen} />
              ) : (
                <Stack.Screen name="Unpaired" component={UnpairedScreen} />
              )}
            </Stack.Group>
          ) : (
            <>
              <Stack.Screen name="Home" component={HomeScreen} options={{ animation: "fade" }} />
              <Stack.Screen name="Menu" component={MenuScreen} />
              <Stack.Screen name="PairingRenewal" component={PairingScreen} />
              <Stack.Screen name="NewSession" component={NewSessionScreen} />
              <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
              {/* From iOS 26 a rightward stroke anywhere navigates back, and the tools need that stroke. */}
              <Stack.Screen name="Step" component={StepScreen} options={{ gestureEnabled: false }} />
              <Stack.Group screenOptions={FULL_SCREEN_TOOL_OPTIONS}>
                <Stack.Screen name="DisplayColors" component={DisplayColorsScreen} />
                <Stack.Screen name="TouchGrid" component={TouchGridScreen} />
                <Stack.Screen name="Viewfinder" component={ViewfinderScreen} />
              </Stack.Group>
              <Stack.Screen name="Summary" component={SummaryScreen} />
              <Stack.Screen name="CancelSession" component={CancelSessionScreen} />
              <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
              <Stack.Screen
                name="Photo"
                component={PhotoScreen}
                options={{ animation: "fade", gestureEnabled: false }}
              />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </PairingContext>
  );
}
