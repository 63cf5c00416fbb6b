import { test as baseTest, expect } from "@playwright/test";
import { MARKET_PROFILE } from "../../../dev/seed/marketProfile.js";
import { setUpDevice } from "./actions.js";
import { startDemoServer } from "./demoServer.js";
import { Device } from "./Device.js";

export const test = baseTest.extend({
  /** Matches the console errors that a test causes on purpose. */
  expectedErrorPattern: [null, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startDemoServer(process.env.NAQRA_TEMPLATE_DATABASE);
    await provideFixture(server);
    await server.close();
  },

  // The dependency on `server` makes every page close before the server does.
  async context({ context, server: _server, expectedErrorPattern }, provideFixture) {
    const errorMessages = [];
    context.on("weberror", (webError) => errorMessages.push(webError.error().stack));
    context.on("console", (message) => {
      if (message.type() !== "error" || expectedErrorPattern?.test(message.text())) return;
      errorMessages.push(`${message.text()} (${message.location().url})`);
    });
    await provideFixture(context);
    expect(errorMessages, "page errors and console errors").toEqual([]);
  },

  /** Opens the app in a new tab. With `role`, the device is also set up and unlocked. */
  async openDevice({ context, server }, provideFixture) {
    await provideFixture(async ({ role, language = "en", profile = MARKET_PROFILE, hasPanel }) => {
      const page = await context.newPage();
      const device = new Device(page, { language, profile, apiUrl: server.url });
      const query = new URLSearchParams({ apiPort: server.port, panel: hasPanel ? "on" : "off" });
      await page.goto(`${process.env.NAQRA_APP_URL}/?${query}`);
      if (language === "en") await device.pressLiteral("English");
      await device.waitForText("signIn.subtitle");
      if (role) await setUpDevice(device, role);
      return device;
    });
  },
});
