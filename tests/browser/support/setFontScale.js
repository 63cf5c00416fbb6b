/**
 * Runs in the page, so it cannot reference anything outside itself. Scales the font size and line
 * height of the mounted text as React Native does: by `fontScale`, up to the component's
 * `maxFontSizeMultiplier`. A `fontScale` of 1 restores the page.
 */
export function setFontScale(fontScale) {
  const ANIMATION_ID = "fontScale";

  /** react-native-web does not pass the prop to the DOM, so it is read from React's tree. */
  function getMaxFontScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber$"))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  function hasText(element) {
    const hasTextNode = [...element.childNodes].some((node) => node instanceof Text);
    return element instanceof HTMLElement && (hasTextNode || element.matches("input, textarea"));
  }

  function getScaledStyle(element) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  }

  for (const animation of document.getAnimations()) {
    if (animation.id === ANIMATION_ID) animation.cancel();
  }
  if (fontScale === 1) return;

  // Every style is read before the first is written, because nested text inherits its size.
  const elements = [...document.body.querySelectorAll("*")].filter(hasText);
  const scaledStyles = elements.map(getScaledStyle);
  // A finished animation overrides the inline styles that React owns without changing them.
  elements.forEach((element, index) =>
    element.animate(scaledStyles[index], { id: ANIMATION_ID, fill: "forwards" }),
  );
}
