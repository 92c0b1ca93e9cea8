import { applyPan, applyZoom, IDENTITY_TRANSFORM } from "./zoomTransform";

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test("zooming keeps the content under the focal point stationary", () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 2, { x: 100, y: 700 }, VIEWPORT)).toEqual({ scale: 2, x: 100, y: -300 });
});

test("zooming in stops at the maximum scale", () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 50, CENTER, VIEWPORT).scale).toBe(5);
});

test("zooming out past the original size recenters the content", () => {
  expect(applyZoom({ scale: 3, x: 300, y: 500 }, 0.1, CENTER, VIEWPORT)).toEqual(IDENTITY_TRANSFORM);
});

test("panning stops at the content's edges", () => {
  expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -400 });
});
