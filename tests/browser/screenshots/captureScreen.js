import { fileURLToPath } from "node:url";
import { expect } from "@playwright/test";
import { findScreenDefects } from "../support/screenDefects.js";

const OUTPUT_URL = new URL("../../../screenshots/", import.meta.url);
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

/**
 * Writes screenshots/<size>/<name>.png for each viewport. A defect fails the test without stopping
 * it. `options` are those of `findScreenDefects`.
 */
export async function captureScreen(device, name, options) {
  const { page } = device;
  // Starting with the current viewport saves one layout per capture.
  const isFirstViewport = page.viewportSize().width === VIEWPORTS[0].width;
  for (const viewport of isFirstViewport ? VIEWPORTS : VIEWPORTS.toReversed()) {
    const relativePath = `${viewport.width}x${viewport.height}/${name}.png`;
    await page.setViewportSize(viewport);
    await device.waitUntilIdle();
    await page.screenshot({ path: fileURLToPath(new URL(relativePath, OUTPUT_URL)) });
    expect.soft(await findScreenDefects(page, options), relativePath).toEqual([]);
  }
}
