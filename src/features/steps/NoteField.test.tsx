import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { chooseOption, enterText, pressButton } from "../../../test/renderApp";
import { renderStep } from "../../../test/renderStep";

jest.useFakeTimers();

test.each(["", "   "])("refuses Not applicable with the note %j", async (note) => {
  const { expectSaved } = await renderStep("touch");
  await enterText("Note", note);

  await chooseOption("Not applicable");

  expect(screen.getByText("Note required")).toBeOnTheScreen();
  await expectSaved("result", null);
});

test("focuses the note when it is required", async () => {
  await renderStep("touch");
  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();

  await chooseOption("Not applicable");

  expect(focus).toHaveBeenCalledTimes(1);
});

test("clears Not applicable when the note is blanked", async () => {
  const { expectSaved } = await renderStep("touch");
  await enterText("Note", "No digitizer");
  await chooseOption("Not applicable");
  await expectSaved("result", "na");

  await enterText("Note", "");

  await expectSaved("result", null);
  expect(screen.getByText("Note required")).toBeOnTheScreen();
});

test("asks before leaving a note over the limit, and keeps its text", async () => {
  await renderStep("touch");
  await enterText("Note", "x".repeat(501));
  expect(await screen.findByText("Use 500 characters or fewer")).toBeOnTheScreen();

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("x".repeat(501));
});

test("focuses an unsaved note after Keep editing", async () => {
  await renderStep("touch");
  await enterText("Note", "x".repeat(501));
  await pressButton("Back");
  const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();

  await pressButton("Keep editing");

  expect(focus).toHaveBeenCalledTimes(1);
});

test("appends suggestions to the note", async () => {
  const { expectSaved } = await renderStep("touch");

  await pressButton("Dead zone");
  await pressButton("Slow");

  await expectSaved("note", "Dead zone, Slow");
});
