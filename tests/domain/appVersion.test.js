import assert from "node:assert/strict";
import { test } from "node:test";
import { isAppOutdated } from "@naqra/domain/appVersion";

for (const [appVersion, requiredVersion, expected] of [
  ["1.0.0", "1.1.0", true],
  ["1.1.0", "1.1.0", false],
  ["1.9.0", "1.10.0", true],
  ["1.10.0", "1.9.0", false],
  ["unknown", "1.1.0", true],
  ["1.0.0", null, false],
]) {
  test(`isAppOutdated(${appVersion}, ${requiredVersion}) is ${expected}`, () => {
    assert.equal(isAppOutdated(appVersion, requiredVersion), expected);
  });
}
