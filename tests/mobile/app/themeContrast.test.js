import { theme } from "../../../mobile/src/constants/theme.js";
import { getContrastRatio } from "../../support/contrast.js";

const { colors, tones, results, festive } = theme;

function parseHexColor(color) {
  return color.match(/\w\w/g).map((hex) => Number.parseInt(hex, 16));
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
  expect(getContrastRatio(parseHexColor("#000000"), parseHexColor("#FFFFFF"))).toBeCloseTo(21);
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
  expect(
    getContrastRatio(parseHexColor(foreground), parseHexColor(background)),
  ).toBeGreaterThanOrEqual(4.5);
});
