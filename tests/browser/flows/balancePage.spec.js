import { expect } from "@playwright/test";
import { createBalanceUrl } from "../support/balancePage.js";
import { test } from "../support/fixtures.js";
import { findScreenDefects } from "../support/screenDefects.js";

const PAGE_VARIANTS = [
  { language: "ar", direction: "rtl", validUntil: "صالحة حتى" },
  { language: "en", direction: "ltr", validUntil: "Valid until" },
];

test.use({ javaScriptEnabled: false });

for (const { language, direction, validUntil } of PAGE_VARIANTS) {
  test(`the balance page is legible on a phone without scripts (${language})`, async ({
    page,
    server,
  }) => {
    await page.goto(`${await createBalanceUrl(server)}?lang=${language}`);

    await expect(page.getByRole("main")).toHaveCSS("direction", direction);
    await expect(page.getByText("6.500")).toBeInViewport();
    await expect(page.getByText(validUntil)).toBeInViewport();
    await expect(page.getByRole("listitem")).toContainText(["3.500", "10.000"]);
    expect(await findScreenDefects(page)).toEqual([]);
  });
}

test("the balance page defaults to Arabic", async ({ page, server }) => {
  await page.goto(await createBalanceUrl(server));

  await expect(page.getByRole("heading", { name: "رصيد بطاقتك" })).toBeVisible();
});

test("the Arabic balance page links to the English one", async ({ page, server }) => {
  await page.goto(await createBalanceUrl(server));

  await page.getByRole("link", { name: "English" }).click();

  await expect(page.getByRole("heading", { name: "Your card balance" })).toBeVisible();
});
