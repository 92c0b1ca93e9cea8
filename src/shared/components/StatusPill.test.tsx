import { screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { StatusPill } from "./StatusPill";

test.each([
  [{ kind: "result", value: "na" }, "Not applicable"],
  [{ kind: "subResult", value: "pass" }, "Pass"],
  [{ kind: "buttonResult", value: "pass" }, "Works"],
  [{ kind: "sync", value: "pending" }, "Pending"],
  [{ kind: "session", value: "cancelled" }, "Cancelled"],
] as const)("shows %o as %s", async (status, expectedLabel) => {
  await renderComponent(<StatusPill {...status} />);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
