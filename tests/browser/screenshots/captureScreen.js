import { fileURLToPath } from "node:url";
import { expect } from "@playwright/test";
import { findScreenDefects } from "../support/screenDefects.js";
import { setFontScale } from "../support/setFontScale.js";

const OUTPUT_URL = new URL("../../../screenshots/", import.meta.url);
const DISPLAYS_BY_WIDTH = {
  320: { width: 320, height: 568, fontScale: 1.3 },
  360: { width: 360, height: 640, fontScale: 1 },
  430: { width: 430, height: 932, fontScale: 1 },
};

/** `widthList` is comma-separated, such as "320,430". */
function selectDisplays(widthList = Object.keys(DISPLAYS_BY_WIDTH).join()) {
  return widthList.split(",").map((width) => {
    if (width in DISPLAYS_BY_WIDTH) return DISPLAYS_BY_WIDTH[width];
    throw new Error(`SCREENSHOT_WIDTHS has "${width}", expected ${Object.keys(DISPLAYS_BY_WIDTH)}`);
  });
}

const DISPLAYS = selectDisplays(process.env.SCREENSHOT_WIDTHS);

/** Calls `callback(displayName)` with the page at each display's size and text scale. */
export async function runOnEachDisplay(device, callback) {
  const { page } = device;
  // Starting with the current viewport saves one layout per call.
  const isFirstDisplay = page.viewportSize().width === DISPLAYS[0].width;
  for (const { width, height, fontScale } of isFirstDisplay ? DISPLAYS : DISPLAYS.toReversed()) {
    await page.setViewportSize({ width, height });
    await device.waitUntilIdle();
    await page.evaluate(setFontScale, fontScale);
    // Lists and toasts measure the scaled text in a later frame.
    await device.waitUntilIdle();
    await callback(`${width}x${height}`);
    await page.evaluate(setFontScale, 1);
  }
}

/**
 * Writes screenshots/<size>/<name>.png for each display. A defect fails the test without stopping
 * it. `options` are those of `findScreenDefects`.
 */
export function captureScreen(device, name, options) {
  const { page } = device;
  return runOnEachDisplay(device, async (displayName) => {
    const relativePath = `${displayName}/${name}.png`;
    await page.screenshot({ path: fileURLToPath(new URL(relativePath, OUTPUT_URL)) });
    expect.soft(await findScreenDefects(page, options), relativePath).toEqual([]);
  });
}
