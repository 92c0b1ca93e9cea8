import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { IconButton } from "./IconButton";

test("calls an asynchronous onPress once for a double tap", async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<IconButton icon="close" label="Close" onPress={onPress} />);

  await fireEvent.press(screen.getByRole("button", { name: "Close" }));
  await fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
