import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderComponent } from "./renderComponent";
import type { TestServices } from "./testPhone";
import type { RouteParameters } from "../src/navigation/routes";
import { ViewfinderScreen } from "../src/features/steps/camera/ViewfinderScreen";
import { DisplayColorsScreen } from "../src/features/steps/display/DisplayColorsScreen";
import { StepScreen } from "../src/features/steps/StepScreen";
import { TouchGridScreen } from "../src/features/steps/touch/TouchGridScreen";
import { DialogHost } from "../src/shared/components";
import { RuntimeContext, type AppRuntime } from "../src/shared/hooks/useRuntime";
import { createAppRuntime } from "../src/startup/createAppRuntime";

const Stack = createNativeStackNavigator<RouteParameters>();
const startedRuntimes: AppRuntime[] = [];

afterEach(() => Promise.all(startedRuntimes.splice(0).map(({ backgroundTasks }) => backgroundTasks.stopTasks())));

/** Renders a step and its full-screen tools on the real runtime, without the cost of the launch screen and Home. */
export async function renderStepStack(services: TestServices, parameters: RouteParameters["Step"]) {
  const { backgroundTasks, connection, device, syncApi } = services;
  await backgroundTasks.stopTasks();
  const runtime = await createAppRuntime({ device, syncApi, openDatabase: async () => connection }, syncApi);
  startedRuntimes.push(runtime);
  await runtime.backgroundTasks.startTasks();

  await renderComponent(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Step" component={StepScreen} initialParams={parameters} />
            <Stack.Screen name="DisplayColors" component={DisplayColorsScreen} />
            <Stack.Screen name="TouchGrid" component={TouchGridScreen} />
            <Stack.Screen name="Viewfinder" component={ViewfinderScreen} />
          </Stack.Navigator>
        </NavigationContainer>
        <DialogHost />
      </QueryClientProvider>
    </RuntimeContext>,
  );
}
