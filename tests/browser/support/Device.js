import { expect } from "@playwright/test";
import { DOUBLE_PRESS_RADIUS } from "../../../mobile/src/lib/createPressGuard.js";
import { createTextPattern } from "./translations.js";

const CONTROL_SELECTOR = "[role=button], [role=radio], [role=switch]";

/** Runs in the page. Resolves when the markup is identical in three consecutive frames. */
async function waitForStableMarkup() {
  await document.fonts.ready;
  let previousMarkup = null;
  let stableFrameCount = 0;
  while (stableFrameCount < 2) {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const markup = document.body.innerHTML;
    stableFrameCount = markup === previousMarkup ? stableFrameCount + 1 : 0;
    previousMarkup = markup;
  }
}

/** Returns the centre of `locator`, once it is visible, enabled, stable and uncovered. */
export async function getPressPosition(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The page object of one browser tab, which is one device. A `key` is a translation key. */
export class Device {
  #pendingRequests = new Set();
  #isStalled = false;
  #previousPosition = null;

  /** `profile` is the seed profile of the demo venue that the device signs in to. */
  constructor(page, { language, profile, apiUrl }) {
    this.page = page;
    this.language = language;
    this.profile = profile;
    this.apiUrl = apiUrl;
    page.on("request", (request) => {
      // A request that a reload interrupts may emit no further event.
      if (request.isNavigationRequest()) this.#pendingRequests.clear();
      if (request.resourceType() === "xhr") this.#pendingRequests.add(request);
    });
    page.on("requestfinished", (request) => this.#pendingRequests.delete(request));
    page.on("requestfailed", (request) => this.#pendingRequests.delete(request));
  }

  getPattern(key, values) {
    const venueType = this.profile.account.type;
    return createTextPattern(key, { language: this.language, venueType, values });
  }

  /** Locates visible text that has no translation, such as a name or an amount. */
  getLiteral(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getText(key, values) {
    return this.getLiteral(this.getPattern(key, values));
  }

  waitForText(key, values) {
    return expect(this.getText(key, values).first()).toBeVisible();
  }

  /** Waits until no request, skeleton, spinner or render is pending. */
  async waitUntilIdle() {
    await this.page.evaluate(waitForStableMarkup);
    if (this.#isStalled) return;
    const indicators = this.page
      .getByLabel(this.getPattern("common.loading"))
      .or(this.page.locator("[aria-busy=true]"))
      .filter({ visible: true });
    const countPending = async () => this.#pendingRequests.size + (await indicators.count());
    await expect.poll(countPending, { intervals: [20] }).toBe(0);
    await this.page.evaluate(waitForStableMarkup);
  }

  /** Locates the first control with the label or text `name`, inside the dialog if one is open. */
  getControl(name) {
    const { page } = this;
    const scope = page.locator("[aria-modal], body:not(:has([aria-modal]))");
    const controls = scope.locator(CONTROL_SELECTOR);
    return controls
      .and(page.getByLabel(name, { exact: true }))
      .or(controls.filter({ has: page.getByText(name, { exact: true }) }))
      .filter({ visible: true })
      .first();
  }

  /**
   * Makes a deliberate press. A test is fast enough for the press guard to reject a press near the
   * previous one, so that press has no coordinates, like a screen reader's.
   */
  async pressLocator(locator) {
    const { x, y } = await getPressPosition(locator);
    const previous = this.#previousPosition;
    // Click coordinates are rounded, which can shorten the distance by up to 2.
    const isNear =
      previous && Math.hypot(x - previous.x, y - previous.y) <= DOUBLE_PRESS_RADIUS + 2;
    this.#previousPosition = isNear ? null : { x, y };
    if (isNear) await locator.dispatchEvent("click");
    else await locator.click({ force: true });
  }

  pressLiteral(name) {
    return this.pressLocator(this.getControl(name));
  }

  async pressControls(...keys) {
    for (const key of keys) await this.pressLiteral(this.getPattern(key));
  }

  /** Opens the dialog of the select or amount field with the label `key`. */
  openPicker(key) {
    return this.pressLocator(this.getText(key).locator("+ [role=button]"));
  }

  fillField(key, text) {
    const fields = this.page.getByLabel(this.getPattern(key));
    return fields.and(this.page.locator("input, textarea")).filter({ visible: true }).fill(text);
  }

  /** Enters an amount or a PIN on the app's keypad. */
  async typeDigits(text) {
    for (const character of text) {
      if (character === ".") await this.pressControls("keypad.decimalPoint");
      else await this.pressLiteral(character);
    }
  }

  /** Calls a method of dev/fakes/createControls.js, after the screen has subscribed to reads. */
  async callControl(methodName, argument) {
    await this.waitUntilIdle();
    await this.page.evaluate(
      ([name, value]) => globalThis.naqraControls[name](value),
      [methodName, argument],
    );
  }

  tapCard({ uid }) {
    return this.callControl("tapCard", uid);
  }

  /** Withholds API responses until `restoreRequests()`, and WebSocket messages after a reload. */
  async stallRequests() {
    await this.waitUntilIdle();
    this.#isStalled = true;
    await this.page.route(`${this.apiUrl}/**`, () => {});
    await this.page.routeWebSocket(/./, () => {});
  }

  /** Responds to requests whose path matches `pathGlob` until `restoreRequests()`. */
  async stubResponse(pathGlob, { status, json }) {
    await this.waitUntilIdle();
    await this.page.route(`${this.apiUrl}${pathGlob}`, (route) => route.fulfill({ status, json }));
  }

  async restoreRequests() {
    this.#isStalled = false;
    await this.page.unrouteAll({ behavior: "ignoreErrors" });
  }
}
