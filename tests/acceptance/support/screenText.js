import { screen } from "@testing-library/react-native";

// The word joiner and the directional isolates.
const FORMAT_CHARACTERS = /[\u2060\u2068\u2069]/g;

export function normalizeScreenText(text) {
  return text.replace(FORMAT_CHARACTERS, "").replace(/\s/g, " ");
}

function joinText(node) {
  return typeof node === "string" ? node : (node.children ?? []).map(joinText).join("");
}

function listTexts(node) {
  // The navigator hides every screen below the top one.
  if (node.props["aria-hidden"]) return [];
  if (node.type === "Text") return [normalizeScreenText(joinText(node))];
  return (node.children ?? []).flatMap(listTexts);
}

/** Returns the content of each visible Text element, in reading order. */
export function listScreenTexts(renderResult = screen) {
  return [renderResult.toJSON()].flat().flatMap(listTexts);
}

export function countTexts(expectedText) {
  return listScreenTexts().filter((text) => text === expectedText).length;
}

function isMatch(text = "", expected) {
  return typeof expected === "string" ? text === expected : expected.test(text);
}

/**
 * A Jest matcher for consecutive visible texts, each given whole or as a RegExp. It ties a figure
 * to its label: `expect(screen).toShow("Balance left", "6.500")`.
 */
export function toShow(renderResult, ...expectedTexts) {
  const texts = listScreenTexts(renderResult);
  const pass = texts.some((_, startIndex) =>
    expectedTexts.every((expected, offset) => isMatch(texts[startIndex + offset], expected)),
  );
  const expectation = `Expected${pass ? " not" : ""}: ${expectedTexts.join(" | ")}`;
  return { pass, message: () => `${expectation}\nScreen: ${texts.join(" | ")}` };
}
