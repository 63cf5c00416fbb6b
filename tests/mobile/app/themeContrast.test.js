import { appearances, theme } from "../../../mobile/src/constants/theme.js";
import { getContrastRatio } from "../../support/contrast.js";

const { results, festive } = theme;

function parseHexColor(color) {
  return color.match(/\w\w/g).map((hex) => Number.parseInt(hex, 16));
}

function getHexContrastRatio(foreground, background) {
  return getContrastRatio(parseHexColor(foreground), parseHexColor(background));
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
  expect(getHexContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test("both appearances define the same colours and tones", () => {
  const { light, dark } = appearances;

  expect(Object.keys(dark.colors)).toEqual(Object.keys(light.colors));
  expect(Object.keys(dark.tones)).toEqual(Object.keys(light.tones));
});

describe.each(Object.values(appearances))("the $name appearance", ({ colors, tones }) => {
  test.each([
    ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([name, backgrounds]) =>
      backgrounds.map((background) => [
        `${name} on ${background}`,
        colors[name],
        colors[background],
      ]),
    ),
    ...Object.entries(tones).map(([name, tone]) => [
      `the ${name} tone`,
      tone.foreground,
      tone.background,
    ]),
  ])("%s has a contrast of 4.5:1 or more", (_title, foreground, background) => {
    expect(getHexContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ["control", "panel"],
    ["control", "screen"],
    ["accent", "panel"],
    ["onAccent", "accent"],
  ])("a graphic in %s on %s has a contrast of 3:1 or more", (name, background) => {
    expect(getHexContrastRatio(colors[name], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ...Object.entries(results).flatMap(([name, { foreground, background, panel }]) => [
    [`the ${name} result`, foreground, background],
    [`the ${name} result's panel`, foreground, panel],
  ]),
  ...festive.gradient.map((color) => [
    `the Christmas header at ${color}`,
    festive.foreground,
    color,
  ]),
])("%s has a contrast of 4.5:1 or more", (_title, foreground, background) => {
  expect(getHexContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
