import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderComponent } from "../../../test/renderComponent";
import { TextField } from "./TextField";

test("keeps a hidden label for screen readers", async () => {
  await renderComponent(<TextField label="Note" value="Cracked" isLabelHidden />);

  expect(screen.queryByText("Note")).toBeNull();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Cracked");
});

test("shows the error instead of the warning", async () => {
  await renderComponent(<TextField label="Serial" value="1" error="Too short" warning="Possible typo" />);

  expect(screen.getByText("Too short")).toBeOnTheScreen();
  expect(screen.queryByText("Possible typo")).toBeNull();
});

test("announces the error", async () => {
  await renderComponent(<TextField label="Note" value="" error="Note required" />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Note required", { queue: true });
});

test("counts past counterLimit", async () => {
  await renderComponent(<TextField label="Note" value="Cracked" counterLimit={5} />);

  expect(screen.getByText("7/5")).toBeOnTheScreen();
});

test("counts an emoji as one character", async () => {
  await renderComponent(<TextField label="Note" value="📱" counterLimit={5} />);

  expect(screen.getByText("1/5")).toBeOnTheScreen();
});
