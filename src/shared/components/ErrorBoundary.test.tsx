import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderComponent } from "../../../test/renderComponent";
import { ErrorBoundary } from "./ErrorBoundary";

async function renderFailingChild() {
  const getContent = jest.fn((): string => {
    throw new Error("Render failed");
  });
  const Child = () => <Text>{getContent()}</Text>;
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  return getContent;
}

test("shows the recovery screen after a render error", async () => {
  await renderFailingChild();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

test("remounts its children on retry", async () => {
  const getContent = await renderFailingChild();
  getContent.mockReturnValue("Recovered");

  await fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
