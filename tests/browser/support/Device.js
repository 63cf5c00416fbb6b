import { expect } from "@playwright/test";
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

/** The page object of one browser tab, which is one device. A `key` is a translation key. */
export class Device {
  #pendingRequests = new Set();
  #isStalled = false;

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

  /** Presses the first control with the label or text `name`, inside the dialog if one is open. */
  async pressLiteral(name) {
    const { page } = this;
    const scope = page.locator("[aria-modal], body:not(:has([aria-modal]))");
    const controls = scope.locator(CONTROL_SELECTOR);
    await controls
      .and(page.getByLabel(name, { exact: true }))
      .or(controls.filter({ has: page.getByText(name, { exact: true }) }))
      .filter({ visible: true })
      .first()
      .click();
  }

  async pressControls(...keys) {
    for (const key of keys) await this.pressLiteral(this.getPattern(key));
  }

  /** Opens the dialog of the select or amount field with the label `key`. */
  openPicker(key) {
    return this.getText(key).locator("+ [role=button]").click();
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
