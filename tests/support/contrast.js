const WHITE = [255, 255, 255];

/** Draws the CSS `rgb()` or `rgba()` colour over `background`, and returns the RGB channels. */
function blendColor(cssColor, background, opacity = 1) {
  const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
  const weight = alpha * opacity;
  return [red, green, blue].map(
    (value, index) => value * weight + background[index] * (1 - weight),
  );
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Each colour is `[red, green, blue]`, from 0 to 255. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `backgroundLayers` lists the possible colours of each layer behind the text, innermost first. */
export function getMinContrastRatio({ color, opacity, backgroundLayers }) {
  let backgrounds = [WHITE];
  for (const layerColors of backgroundLayers.toReversed()) {
    backgrounds = backgrounds.flatMap((background) =>
      layerColors.map((layerColor) => blendColor(layerColor, background)),
    );
  }
  const ratios = backgrounds.map((background) =>
    getContrastRatio(blendColor(color, background, opacity), background),
  );
  return Math.min(...ratios);
}
