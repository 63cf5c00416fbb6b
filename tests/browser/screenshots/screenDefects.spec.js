import { expect, test } from "@playwright/test";
import { findScreenDefects } from "../support/screenDefects.js";

const HTML_BY_DEFECT = {
  "Untranslated: keypad.arm": "<p>keypad.arm</p>",
  "Untranslated: Undo {{time}}": "<p>Undo {{time}}</p>",
  "Horizontal overflow: Charged": '<p style="width: 20px">Charged</p>',
  "Clipped: Charged": '<div style="height: 8px; overflow: hidden"><div>Charged</div></div>',
  "Ellipsis: Charged":
    '<p style="width: 20px; overflow: hidden; text-overflow: ellipsis">Charged</p>',
  "Line break inside a word: 99,999.999":
    '<p style="width: 30px; overflow-wrap: anywhere">99,999.999</p>',
  "Contrast 4.48: Charged": '<p style="color: #777">Charged</p>',
  "Touch target 44: Arm": '<button style="width: 96px; height: 44px">Arm</button>',
};

for (const [defect, html] of Object.entries(HTML_BY_DEFECT)) {
  test(`findScreenDefects reports "${defect}"`, async ({ page }) => {
    await page.setContent(html);

    expect(await findScreenDefects(page)).toEqual([defect]);
  });
}
