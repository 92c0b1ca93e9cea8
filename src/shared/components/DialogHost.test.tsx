import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { DialogHost } from "./DialogHost";

const OPTIONS = {
  tone: "info",
  icon: "history",
  title: "Resume evaluation?",
  actions: [{ value: "resume", label: "Resume", icon: "history" }],
} as const;

beforeEach(() => jest.useFakeTimers());

async function openRequest(method: "showDialog" | "showActionSheet") {
  const { dialog } = await renderComponent(<DialogHost />);
  const onResolve = jest.fn();
  await act(async () => {
    dialog[method](OPTIONS).then(onResolve);
  });
  return { dialog, onResolve };
}

describe.each(["showDialog", "showActionSheet"] as const)("%s", (method) => {
  test("resolves to the pressed action's value", async () => {
    const { onResolve } = await openRequest(method);
    await act(() => jest.advanceTimersByTime(300));

    await fireEvent.press(screen.getByRole("button", { name: "Resume" }));

    expect(onResolve).toHaveBeenCalledWith("resume");
    expect(screen.queryByText("Resume evaluation?")).toBeNull();
  });

  test("resolves to null on Android's back button", async () => {
    const { onResolve } = await openRequest(method);

    await fireEvent(screen.getByLabelText("Resume evaluation?"), "requestClose");

    expect(onResolve).toHaveBeenCalledWith(null);
  });
});

test("a dialog ignores the second tap of the double tap that opened it", async () => {
  const { onResolve } = await openRequest("showDialog");

  await fireEvent.press(screen.getByRole("button", { name: "Resume" }));

  expect(onResolve).not.toHaveBeenCalled();
});

test("a press on the backdrop dismisses an action sheet", async () => {
  const { onResolve } = await openRequest("showActionSheet");

  await fireEvent.press(screen.getByTestId("dialog-backdrop", { includeHiddenElements: true }));

  expect(onResolve).toHaveBeenCalledWith(null);
});

test("shows a queued dialog after the active one closes", async () => {
  const { dialog } = await openRequest("showActionSheet");
  await act(async () => {
    dialog.showDialog({ ...OPTIONS, title: "Queued" });
  });
  expect(screen.queryByText("Queued")).toBeNull();

  await fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByRole("heading", { name: "Queued" })).toBeOnTheScreen();
});

test.each([
  [299, 1],
  [300, 0],
])("%i ms after a dialog closes, %i tap guards cover the screen", async (elapsedMs, expectedCount) => {
  await openRequest("showActionSheet");
  await fireEvent.press(screen.getByRole("button", { name: "Resume" }));

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByTestId("dialog-tap-guard")).toHaveLength(expectedCount);
});
