import { getMinContrastRatio } from "../../support/contrast.js";
import { measureScreen } from "./measureScreen.js";
import { TRANSLATION_NAMESPACES } from "./translations.js";

const MIN_TOUCH_TARGET_SIZE = 48;
const MIN_CONTRAST_RATIO = 4.5;
const TOLERANCE_PX = 1;
const DEVELOPER_TEXT_PATTERN = new RegExp(
  `{{|\\b(undefined|null|NaN)\\b|\\b(${TRANSLATION_NAMESPACES.join("|")})\\.(?!csv)[a-z]`,
);

function listTextDefects(measurement, allowsEllipsis) {
  const { text, truncation, hasBrokenWord, overflowWidth, clippedHeight, isDisabled } = measurement;
  const contrastRatio = getMinContrastRatio(measurement);
  return [
    DEVELOPER_TEXT_PATTERN.test(text) && `Untranslated: ${text}`,
    overflowWidth > TOLERANCE_PX && `Horizontal overflow: ${text}`,
    (truncation === "clip" || clippedHeight > TOLERANCE_PX) && `Clipped: ${text}`,
    truncation === "ellipsis" && !allowsEllipsis && `Ellipsis: ${text}`,
    hasBrokenWord && `Line break inside a word: ${text}`,
    contrastRatio < MIN_CONTRAST_RATIO &&
      !isDisabled &&
      `Contrast ${contrastRatio.toFixed(2)}: ${text}`,
  ];
}

function listControlDefects({ text, width, height }) {
  const size = Math.round(Math.min(width, height));
  return [
    !text && "Control without a label",
    DEVELOPER_TEXT_PATTERN.test(text) && `Untranslated label: ${text}`,
    size < MIN_TOUCH_TARGET_SIZE && `Touch target ${size}: ${text}`,
  ];
}

/** Returns one message per defect. `allowsEllipsis` accepts text that ends in an ellipsis. */
export async function findScreenDefects(page, { allowsEllipsis = false } = {}) {
  const { texts, controls } = await page.evaluate(measureScreen);
  return [
    texts.length === 0 && "No visible text",
    ...texts.flatMap((measurement) => listTextDefects(measurement, allowsEllipsis)),
    ...controls.flatMap(listControlDefects),
  ].filter(Boolean);
}
