import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Lens, StepKey } from "../shared/domain/enums";
import type { Photo } from "../shared/domain/session";

export type RouteParameters = {
  Pairing: undefined;
  Unpaired: undefined;
  Home: undefined;
  Menu: undefined;
  PairingRenewal: undefined;
  NewSession: undefined;
  EditDetails: { sessionId: string };
  /** `isReview` is set when the step was opened from the summary, to which it returns. */
  Step: { sessionId: string; stepKey: StepKey; isReview?: boolean };
  DisplayColors: { sessionId: string };
  /** With `isRestart` the grid starts empty instead of from the saved map. */
  TouchGrid: { sessionId: string; isRestart: boolean };
  Viewfinder: { sessionId: string; lens: Lens };
  Summary: { sessionId: string };
  CancelSession: { sessionId: string };
  /** `isNewlyFinished` is set when the screen replaces the summary or the cancellation form. */
  SessionDetail: { sessionId: string; isNewlyFinished?: boolean };
  Photo: { photo: Photo; title: string };
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParameters>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
