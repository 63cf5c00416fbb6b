// Loading React Native and starting the server take longer than any test, so all the suites share
// this one test file. Select by title: `npx jest tests/acceptance -t "acceptance check 4:"`.
import "./support/nativeMocks.js";
import { readdirSync } from "node:fs";
import { setUpAcceptanceTests } from "./support/setUpAcceptanceTests.js";

describe("the app", () => {
  setUpAcceptanceTests();

  describe.each(readdirSync(`${__dirname}/suites`))("%s", (fileName) => {
    jest.requireActual(`./suites/${fileName}`);
  });
});
