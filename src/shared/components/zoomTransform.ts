const MAX_SCALE = 5;

interface Point {
  x: number;
  y: number;
}

interface ViewportSize {
  width: number;
  height: number;
}

/** A scale about the viewport's center, followed by a translation of `x` and `y` points. */
interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Translates by `offset`, limited so that the content still covers `viewport`. */
export function applyPan(transform: ZoomTransform, offset: Point, viewport: ViewportSize): ZoomTransform {
  "worklet";
  const maxX = (viewport.width * (transform.scale - 1)) / 2;
  const maxY = (viewport.height * (transform.scale - 1)) / 2;
  return {
    scale: transform.scale,
    x: clampValue(transform.x + offset.x, -maxX, maxX),
    y: clampValue(transform.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` (in viewport coordinates) stationary. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: ViewportSize,
): ZoomTransform {
  "worklet";
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const shiftRatio = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * shiftRatio,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * shiftRatio,
  };
  return applyPan({ ...transform, scale }, offset, viewport);
}
