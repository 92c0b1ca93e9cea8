import { cleanup, configure } from "@testing-library/react-native/pure";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

// The first render of the whole app loads most of its modules.
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup yields to the event loop before it unmounts, so a pending timer would update the tree outside
// act(). This hook runs earlier, because the "pure" entry point registers none.
afterEach(cleanup);
