import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { chooseOption, pressButton } from "../../../../test/renderApp";
import { advanceTimers, renderStep, setInForeground } from "../../../../test/renderStep";
import * as stepLayoutModule from "../StepLayout";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const ALL_CELL_INDEXES = Array.from({ length: 96 }, (_, index) => index);

async function openGrid() {
  await pressButton("Open grid");
  await fireEvent(screen.getByTestId("touch-grid"), "layout", { nativeEvent: { layout: { width: 8, height: 12 } } });
}

/** Gesture Handler's test utilities cannot send touch events, so this calls the gesture's callback. */
async function touchCells(indexes: number[], callbackName: "onTouchesDown" | "onTouchesMove" = "onTouchesMove") {
  await act(async () => {
    for (const index of indexes) {
      const event = { changedTouches: [{ x: (index % 8) + 0.5, y: Math.floor(index / 8) + 0.5 }] };
      getByGestureTestId("grid-pan").config[callbackName](event);
    }
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function fireGesture(testId: string, event: object = {}) {
  await act(() => fireGestureHandler(getByGestureTestId(testId), [event, event, event]));
  await advanceTimers(0);
}

describe("grid", () => {
  test("fills only the cells with a touch point, and saves them on background", async () => {
    const { device, expectSaved } = await renderStep("touch");
    await openGrid();

    await touchCells([0], "onTouchesDown");
    await touchCells([3]);
    await setInForeground(device, false);

    expect(screen.getByText("2 of 96")).toBeOnTheScreen();
    await expectSaved("readings", { cellMap: "1001".padEnd(96, "0") });
  });

  test("closes when full, and chooses no result", async () => {
    await renderStep("touch");
    await openGrid();

    await touchCells(ALL_CELL_INDEXES);

    expect(await screen.findByText("100%")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("does not render StepLayout during a sweep", async () => {
    const renderLayout = jest.spyOn(stepLayoutModule, "StepLayout");
    await renderStep("touch");
    await openGrid();
    await advanceTimers(2_000);
    expect(renderLayout).toHaveBeenCalled();
    renderLayout.mockClear();

    await touchCells(ALL_CELL_INDEXES.slice(1));

    expect(screen.getByText("95 of 96")).toBeOnTheScreen();
    expect(renderLayout).not.toHaveBeenCalled();
  });

  test("continues from the saved map, and closes on a long press", async () => {
    await renderStep("touch", { savedReadings: { cellMap: "11".padEnd(96, "0") } });
    await openGrid();
    await touchCells([50]);

    await fireGesture("grid-long-press");

    expect(await screen.findByText("3 of 96 cells touched")).toBeOnTheScreen();
  });

  test("closes 15 s after the last new cell", async () => {
    await renderStep("touch");
    await openGrid();
    await advanceTimers(10_000);
    await touchCells([0]);

    await advanceTimers(14_000);
    await touchCells([0]);
    expect(screen.getByTestId("touch-grid")).toBeOnTheScreen();

    await advanceTimers(1_000);
    expect(screen.queryByTestId("touch-grid")).toBeNull();
  });

  test("closes on a screen reader's activation", async () => {
    await renderStep("touch");
    await openGrid();

    await fireEvent(screen.getByRole("button", { name: /Close grid/ }), "accessibilityAction");

    expect(screen.queryByTestId("touch-grid")).toBeNull();
  });

  test("resets a full map after a confirmation", async () => {
    await renderStep("touch", { savedReadings: { cellMap: "1".repeat(96) } });

    await pressButton("Start over");
    await pressButton("Clear map");

    expect(await screen.findByText("0 of 96")).toBeOnTheScreen();
  });
});

describe("a failed save as the grid closes", () => {
  async function closeGridWithFullStorage() {
    const step = await renderStep("touch");
    await openGrid();
    await touchCells([0]);
    step.connection.setWriteError(new Error("database or disk is full"));
    await fireGesture("grid-long-press");
    await screen.findByText("The readings aren’t saved");
    step.connection.setWriteError(null);
    return step;
  }

  test("keeps the map for a retry", async () => {
    const { expectSaved } = await closeGridWithFullStorage();

    await pressButton("Try again");

    await expectSaved("readings", { cellMap: "1".padEnd(96, "0") });
  });

  test("leaves Fail usable after Discard", async () => {
    const { expectSaved } = await closeGridWithFullStorage();

    await pressButton("Discard");
    await chooseOption("Fail");

    await expectSaved("result", "fail");
    await expectSaved("readings", {});
  });
});

describe("gesture target", () => {
  test("rounds the pinch scale and ignores one that is not finite", async () => {
    const { expectSaved } = await renderStep("touch");

    await fireGesture("target-pinch", { scale: 1.8349 });
    await fireGesture("target-pinch", { scale: Infinity });
    await chooseOption("Pass");

    expect(screen.getByLabelText("Pinch: 1.8×")).toBeOnTheScreen();
    await expectSaved("readings", { pinchScale: 1.8 });
  });

  test("adds a swipe, but not a short drag, to the saved count", async () => {
    await renderStep("touch", { savedReadings: { swipeCount: 2 } });

    await fireGesture("target-pan", { translationX: 80, translationY: 0 });
    await fireGesture("target-pan", { translationX: 5, translationY: 5 });

    expect(screen.getByLabelText("Swipes: 3")).toBeOnTheScreen();
  });
});
