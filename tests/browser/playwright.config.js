import { defineConfig } from "@playwright/test";
import { findChromium } from "../support/findChromium.js";

export default defineConfig({
  globalSetup: "./support/globalSetup.js",
  // The fixtures import the server, which Node runs without compilation.
  build: { external: ["**/domain/src/**", "**/server/src/**"] },
  outputDir: "../../test-results",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 360, height: 640 },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    // The app must display the venue's time, so the browser's zone differs from both demo venues.
    timezoneId: "America/Los_Angeles",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--disable-lcd-text",
        "--font-render-hinting=none",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "flows", timeout: 180_000 },
    { name: "screenshots", testDir: "screenshots", timeout: 300_000 },
  ],
});
