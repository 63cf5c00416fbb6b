// Loading React Native and starting the server take longer than any test, so all the suites share
// this one test file. Select by title: `npx jest tests/acceptance -t "acceptance check 4:"`.
import "./support/nativeMocks.js";
import { readdirSync } from "node:fs";
import { Platform } from "react-native";
import { setUpAcceptanceTests } from "./support/setUpAcceptanceTests.js";

const PLATFORMS = ["ios", "android"];

// The screens differ between the platforms only in how they read cards, go back and announce.
const PLATFORM_DEPENDENT_SUITES = [
  "acceptanceChecks.js",
  "activityRecreation.js",
  "cardSelection.js",
  "keyboardReader.js",
  "platformBehavior.js",
  "quickSale.js",
  "randomInput.js",
  "readers.js",
  "refundAmount.js",
  "saleResults.js",
  "tips.js",
];

/** The platforms divide the other suites between them, unless ALL_PLATFORMS is set. */
function isSuiteSelected(fileName, fileIndex) {
  if (process.env.ALL_PLATFORMS || PLATFORM_DEPENDENT_SUITES.includes(fileName)) return true;
  return PLATFORMS[fileIndex % PLATFORMS.length] === Platform.OS;
}

describe("the app", () => {
  setUpAcceptanceTests();

  describe.each(readdirSync(`${__dirname}/suites`).filter(isSuiteSelected))("%s", (fileName) => {
    jest.requireActual(`./suites/${fileName}`);
  });
});
