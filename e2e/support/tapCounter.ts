import type { PhonePage } from "./phonePage";

/** A pointer that moves further than this between going down and up makes a stroke, not a tap. */
const MAX_TAP_DISTANCE = 10;

/** Counts the taps that the page receives from now on. The returned function reads the count. */
export async function startTapCounter({ page }: PhonePage): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle((maxDistance) => {
    const state = { tapCount: 0 };
    const downEvents = new Map<number, PointerEvent>();
    window.addEventListener("pointerdown", (event) => downEvents.set(event.pointerId, event), true);
    window.addEventListener(
      "pointerup",
      ({ pointerId, x, y }) => {
        const downEvent = downEvents.get(pointerId)!;
        if (Math.hypot(x - downEvent.x, y - downEvent.y) <= maxDistance) state.tapCount += 1;
      },
      true,
    );
    return state;
  }, MAX_TAP_DISTANCE);
  return () => counter.evaluate((state) => state.tapCount);
}
