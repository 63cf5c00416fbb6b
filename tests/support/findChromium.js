import { accessSync, constants, statSync } from "node:fs";
import path from "node:path";

// The headless shell starts faster than the full browser.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function isExecutableFile(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return statSync(filePath).isFile();
  } catch {
    return false;
  }
}

/** Returns the path of the Chromium executable, or throws an error that says how to provide one. */
export function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (isExecutableFile(configuredPath)) return configuredPath;
    throw new Error(
      `CHROMIUM_PATH must be the path of an executable, received "${configuredPath}".`,
    );
  }

  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.resolve(directory, name)),
  );
  const executablePath = [...candidatePaths, ...MACOS_PATHS].find(isExecutableFile);
  if (executablePath) return executablePath;
  throw new Error(
    "The browser tests need Chromium or Google Chrome, and neither was found.\n" +
      'Install one ("sudo apt install chromium" on Debian), or set CHROMIUM_PATH to its executable.',
  );
}
