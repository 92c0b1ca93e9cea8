import { BRAND_COLORS, DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES, TOOL_COLORS } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ["page", "card", "inset"] as const;

function parseChannels(hexColor: string) {
  const parseChannel = (offset: number) => parseInt(hexColor.slice(offset, offset + 2) || "FF", 16) / 255;
  return { red: parseChannel(1), green: parseChannel(3), blue: parseChannel(5), alpha: parseChannel(7) };
}

/** A translucent color is composited over white, the worst case for light text. */
function getLuminance(hexColor: string) {
  const { red, green, blue, alpha } = parseChannels(hexColor);
  const linearizeChannel = (channel: number) => {
    const value = channel * alpha + (1 - alpha);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("getContrastRatio matches the known ratio of #767676 on white", () => {
  expect(getContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each([
  { scheme: "light", colors: LIGHT_COLORS, tones: LIGHT_TONES },
  { scheme: "dark", colors: DARK_COLORS, tones: DARK_TONES },
])("$scheme scheme", ({ colors, tones }) => {
  describe.each(SURFACES)("on the %s surface", (surface) => {
    test.each(["text", "textSecondary", "primary"] as const)("%s meets WCAG AA", (token) => {
      expect(getContrastRatio(colors[token], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(Object.entries(tones))("the %s foreground meets WCAG AA", (_tone, { foreground }) => {
      expect(getContrastRatio(foreground, colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test.each(Object.entries(tones))("the %s tone pair meets WCAG AA", (_tone, { foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([colors.primary, tones.danger.foreground])("onPrimary meets WCAG AA on the button fill %s", (fill) => {
    expect(getContrastRatio(colors.onPrimary, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(["page", "card"] as const)("a control's outline meets WCAG AA on the %s surface", (surface) => {
    expect(getContrastRatio(colors.outline, colors[surface])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test("a touched cell meets WCAG AA on a card", () => {
    expect(getContrastRatio(TOOL_COLORS.cellTouched, colors.card)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test.each(["gradientStart", "gradientEnd"] as const)("onHeader meets WCAG AA on %s", (token) => {
  expect(getContrastRatio(BRAND_COLORS.onHeader, BRAND_COLORS[token])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test("onOverlay meets WCAG AA on the overlay above a white screen", () => {
  expect(getContrastRatio(TOOL_COLORS.onOverlay, TOOL_COLORS.overlay)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test("a touched cell meets WCAG AA beside an untouched cell", () => {
  expect(getContrastRatio(TOOL_COLORS.cellTouched, TOOL_COLORS.cellUntouched)).toBeGreaterThanOrEqual(
    MIN_GRAPHIC_CONTRAST,
  );
});
