import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { Button } from "./Button";

async function pressAsyncButton() {
  const { promise, resolve } = Promise.withResolvers<void>();
  const onPress = jest.fn(() => promise);
  const { dialog } = await renderComponent(<Button label="Complete" onPress={onPress} />);
  const button = screen.getByRole("button", { name: "Complete" });
  await fireEvent.press(button);
  return { button, dialog, onPress, resolvePress: () => act(async () => resolve()) };
}

test("is busy while the promise from onPress is pending", async () => {
  const { button } = await pressAsyncButton();

  expect(button).toBeBusy();
});

test("hides its progress indicator while a dialog is open", async () => {
  const { dialog } = await pressAsyncButton();
  const indicator = screen.getByTestId("button-progress", { includeHiddenElements: true });

  await act(() => void dialog.showDialog({ tone: "info", icon: "link", title: "Unpair?", actions: [] }));

  expect(indicator).not.toBeOnTheScreen();
});

test("ignores a second press while the promise is pending", async () => {
  const { button, onPress } = await pressAsyncButton();

  await fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("accepts a press after the promise resolves", async () => {
  const { button, onPress, resolvePress } = await pressAsyncButton();
  await resolvePress();

  await fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([{ isDisabled: true }, { isLoading: true }])("ignores a press with %o", async (stateProps) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Next" onPress={onPress} {...stateProps} />);

  await fireEvent.press(screen.getByRole("button", { name: "Next", disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});
