/**
 * Runs in the page, so it cannot reference anything outside itself. Returns the geometry and
 * colours of each visible text node, and the size of each control.
 */
export function measureScreen() {
  const CONTROL_SELECTOR = "a, button, input, textarea, [role=button], [role=radio], [role=switch]";

  /** Returns `element` and its ancestors, innermost first. */
  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** A gradient is drawn by a child that fills its parent. Each colour stop is a background. */
  function listBackgroundColors(element) {
    const gradient = [...element.children]
      .map((child) => getComputedStyle(child).backgroundImage)
      .find((image) => image.startsWith("linear-gradient"));
    return gradient?.match(/rgba?\(.*?\)/g) ?? [getComputedStyle(element).backgroundColor];
  }

  /** Returns how far `rect` extends beyond the sides of any of `boxes`. */
  function getHorizontalOverflow(rect, boxes) {
    const boxRects = boxes.map((box) => box.getBoundingClientRect()).filter(({ width }) => width);
    return Math.max(
      ...boxRects.flatMap(({ left, right }) => [left - rect.left, rect.right - right]),
    );
  }

  /** Returns the height of `boxes[0]` that is cut off and that scrolling cannot reveal. */
  function getClippedHeight([textBox, ...outerBoxes]) {
    const clipBox = outerBoxes.find((box) => getComputedStyle(box).overflowY !== "visible");
    if (!clipBox || getComputedStyle(clipBox).overflowY !== "hidden") return 0;
    const rect = textBox.getBoundingClientRect();
    const clipRect = clipBox.getBoundingClientRect();
    return Math.max(clipRect.top - rect.top, rect.bottom - clipRect.bottom);
  }

  /** Returns "ellipsis", "clip", or null when all the text of `box` is displayed. */
  function getTruncation(box) {
    const { overflow, textOverflow, fontSize } = getComputedStyle(box);
    const hasHiddenLine = box.scrollHeight - box.clientHeight > parseFloat(fontSize) / 2;
    if (overflow === "visible" || (box.scrollWidth <= box.clientWidth && !hasHiddenLine)) {
      return null;
    }
    return textOverflow;
  }

  /** Measures words, because a space at the end of a wrapped line may extend beyond its box. */
  function listWordRects(textNode) {
    return [...textNode.data.matchAll(/[^\s-]+|-/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return range.getBoundingClientRect();
    });
  }

  function measureText(textNode) {
    const element = textNode.parentElement;
    const style = getComputedStyle(element);
    const ancestors = listAncestors(element);
    const boxes = ancestors.filter((ancestor) => getComputedStyle(ancestor).display !== "inline");
    const truncation = getTruncation(boxes[0]);
    const wordRects = listWordRects(textNode);
    const visibleRects = truncation ? [boxes[0].getBoundingClientRect()] : wordRects;
    return {
      text: textNode.data.trim(),
      truncation,
      hasBrokenWord: wordRects.some(({ height }) => height > 2.1 * parseFloat(style.fontSize)),
      overflowWidth: Math.max(...visibleRects.map((rect) => getHorizontalOverflow(rect, boxes))),
      clippedHeight: getClippedHeight(boxes),
      color: element instanceof SVGElement ? style.fill : style.color,
      opacity: ancestors.reduce((product, item) => product * getComputedStyle(item).opacity, 1),
      backgroundLayers: ancestors.map(listBackgroundColors),
      isDisabled: element.closest("[aria-disabled=true], :disabled") !== null,
    };
  }

  function measureControl(element) {
    const { width, height } = element.getBoundingClientRect();
    return { text: element.ariaLabel ?? element.textContent, width, height };
  }

  const elements = [...document.body.querySelectorAll("*")].filter((element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  return {
    texts: elements
      .filter((element) => !element.matches("textarea, noscript"))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text && node.data.trim())
      .map(measureText),
    controls: elements
      .filter((element) => element.matches(CONTROL_SELECTOR))
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .map(measureControl),
  };
}
