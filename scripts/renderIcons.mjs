// Renders the app icons, splash image and favicon from the logo. Run it after changing the logo or the brand colors.
import { join } from "node:path";
import sharp from "sharp";
import { BRAND_COLORS } from "../src/shared/theme/colors.ts";
import { LOGO_GEOMETRY } from "../src/shared/theme/logoGeometry.ts";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../assets/images");
/** Keeps the mark inside an Android adaptive icon's safe zone, a centered circle of 66/108 of the width. */
const ADAPTIVE_SCALE = 0.74;
/** Keeps the tile inside the Android splash screen's mask, a centered circle of 2/3 of the width. */
const SPLASH_SCALE = 0.55;

const { gradientStart, gradientEnd, glow, accent, logoTile, logoOutline } = BRAND_COLORS;
const { viewBoxSize, tileRadius, phonePath, phoneStrokeWidth, tickPath, tickStrokeWidth } = LOGO_GEOMETRY;

function drawMark(phoneColor, tickColor) {
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${phonePath}" stroke="${phoneColor}" stroke-width="${phoneStrokeWidth}"/>
    <path d="${tickPath}" stroke="${tickColor}" stroke-width="${tickStrokeWidth}"/>
  </g>`;
}

function drawSquare(fill, cornerRadius = 0) {
  return `<rect width="${viewBoxSize}" height="${viewBoxSize}" rx="${cornerRadius}" fill="${fill}"/>`;
}

function scaleAboutCenter(content, scale) {
  const offset = (viewBoxSize * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

const gradientBackground = `
  <linearGradient id="base" x2="1" y2="1">
    <stop stop-color="${gradientStart}"/><stop offset="0.85" stop-color="${gradientEnd}"/>
  </linearGradient>
  <radialGradient id="glow" cx="1.05" cy="1.08" r="0.7">
    <stop stop-color="${glow}"/>
    <stop offset="0.6" stop-color="${glow}" stop-opacity="0.25"/>
    <stop offset="1" stop-color="${glow}" stop-opacity="0"/>
  </radialGradient>
  ${drawSquare("url(#base)")}${drawSquare("url(#glow)")}`;
const lightMark = drawMark(logoTile, glow);
const tiledLogo = drawSquare(logoTile, tileRadius) + drawMark(logoOutline, accent);

const images = [
  // The App Store rejects an icon that has an alpha channel.
  { name: "icon", size: 1024, isOpaque: true, content: gradientBackground + scaleAboutCenter(lightMark, 1.08) },
  { name: "adaptive-icon-background", size: 432, isOpaque: true, content: gradientBackground },
  { name: "adaptive-icon-foreground", size: 432, content: scaleAboutCenter(lightMark, ADAPTIVE_SCALE) },
  {
    name: "adaptive-icon-monochrome",
    size: 432,
    content: scaleAboutCenter(drawMark(logoTile, logoTile), ADAPTIVE_SCALE),
  },
  { name: "splash", size: 1024, content: scaleAboutCenter(tiledLogo, SPLASH_SCALE) },
  { name: "favicon", size: 96, content: drawSquare(logoOutline, tileRadius) + scaleAboutCenter(lightMark, 1.25) },
];

for (const { name, size, content, isOpaque = false } of images) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${content}</svg>`;
  await sharp(new TextEncoder().encode(svg))
    .flatten(isOpaque)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}
