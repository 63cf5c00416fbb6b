import { theme } from "../../../mobile/src/constants/theme.js";

const { colors, tones, results, festive } = theme;

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ["screen", "panel", "muted", "tint"],
  secondary: ["screen", "panel"],
  secondaryStrong: ["panel", "muted", "tint"],
  primary: ["screen", "panel", "tint"],
  danger: ["screen", "panel"],
  inverse: ["primary", "danger", "text"],
};

test("black on white has the maximum contrast", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test.each([
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([name, backgrounds]) =>
    backgrounds.map((background) => [`${name} on ${background}`, colors[name], colors[background]]),
  ),
  ...Object.entries(tones).map(([name, tone]) => [
    `the ${name} tone`,
    tone.foreground,
    tone.background,
  ]),
  ...Object.entries(results).flatMap(([name, { foreground, background, panel }]) => [
    [`the ${name} result`, foreground, background],
    [`the ${name} result's panel`, foreground, panel],
  ]),
  ...festive.gradient.map((color) => [`the Christmas header at ${color}`, colors.inverse, color]),
])("%s has a contrast of 4.5:1 or more", (_title, foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
