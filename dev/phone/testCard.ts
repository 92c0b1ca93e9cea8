import type { CapturedImage } from "../../src/shared/device/photoStorage";
import type { Lens } from "../../src/shared/domain/enums";

const IMAGE_WIDTH = 1_080;
const IMAGE_HEIGHT = 1_440;

const SWATCH_ROWS = [
  ["#D8453A", "#E9A23B", "#2FA06C", "#2F78C4"],
  ["#1C1C1C", "#666666", "#ABABAB", "#E2E2E2"],
];

const SCENES: Record<Lens, { backgroundColor: string; rotationRadians: number }> = {
  front: { backgroundColor: "#B99B7A", rotationRadians: -0.09 },
  rear: { backgroundColor: "#6F8794", rotationRadians: 0.07 },
};

/** Draws a color test card on a counter, and returns it as a JPEG data URI. */
export function drawTestCard(lens: Lens): CapturedImage {
  const canvas = Object.assign(document.createElement("canvas"), { width: IMAGE_WIDTH, height: IMAGE_HEIGHT });
  const context = canvas.getContext("2d");
  if (!context) throw new Error('canvas.getContext("2d") returned null');

  context.fillStyle = SCENES[lens].backgroundColor;
  context.fillRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT);
  context.translate(IMAGE_WIDTH / 2, IMAGE_HEIGHT / 2);
  context.rotate(SCENES[lens].rotationRadians);

  const card = { color: "#FAFAF7", x: -430, y: -310, width: 860, height: 620, radius: 40 };
  const swatches = SWATCH_ROWS.flatMap((colors, rowIndex) =>
    colors.map((color, columnIndex) => ({
      color,
      x: -372 + columnIndex * 193,
      y: -245 + rowIndex * 260,
      width: 165,
      height: 230,
      radius: 16,
    })),
  );
  for (const { color, x, y, width, height, radius } of [card, ...swatches]) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  }

  return { uri: canvas.toDataURL("image/jpeg", 0.85), width: IMAGE_WIDTH, height: IMAGE_HEIGHT };
}
