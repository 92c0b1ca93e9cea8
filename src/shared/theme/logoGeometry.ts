/** The logo mark, a phone outline with a tick. Shared by the `Logo` component and the icon rendering script. */
export const LOGO_GEOMETRY = {
  viewBoxSize: 92,
  tileRadius: 24,
  phonePath: "M58 30v-2a8 8 0 0 0-8-8H36a8 8 0 0 0-8 8v36a8 8 0 0 0 8 8h14a8 8 0 0 0 8-8v-4",
  phoneStrokeWidth: 5,
  tickPath: "M39 46l8 8 19-19",
  tickStrokeWidth: 6,
};
