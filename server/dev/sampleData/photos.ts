import sharp from "sharp";
import type { DeclaredPhoto } from "../../src/modules/sessions/schemas.ts";

/** What a phone sees above and below a counter: a ceiling light, and a test card on a mat. */
const SCENES = {
  front: `
    <rect width="480" height="640" fill="#cfcac0"/>
    <path d="M-20 150 500 90M-20 400 500 370M110-20 60 660M350-20 410 660" stroke="#a9a498" stroke-width="6"/>
    <path d="M104 146 354 116 376 366 86 384Z" fill="#fffdf4" stroke="#eee9da" stroke-width="14"/>
    <path d="M0 560 480 540V640H0Z" fill="#27584a"/>`,
  rear: `
    <rect width="480" height="640" fill="#b98d5f"/>
    <g transform="rotate(-6 240 320)">
      <rect x="30" y="70" width="420" height="500" rx="18" fill="#28475c"/>
      <rect x="90" y="160" width="300" height="320" rx="8" fill="#f6f4ef"/>
      <path d="M110 180h65v90h-65Z" fill="#c8423b"/><path d="M175 180h65v90h-65Z" fill="#e6b93c"/>
      <path d="M240 180h65v90h-65Z" fill="#3d9a63"/><path d="M305 180h65v90h-65Z" fill="#3668b0"/>
      <circle cx="240" cy="375" r="44" fill="none" stroke="#1c1c1c" stroke-width="80" stroke-dasharray="8.64"/>
    </g>`,
};

export function renderSamplePhoto(lens: DeclaredPhoto["lens"]): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
      <radialGradient id="vignette" r="0.8">
        <stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.45"/>
      </radialGradient>
      ${SCENES[lens]}
      <rect width="480" height="640" fill="url(#vignette)"/>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}
