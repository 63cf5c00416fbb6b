import assert from "node:assert/strict";
import { test } from "node:test";
import { translateStandName } from "@naqra/domain/standNames";

for (const [name, language, expectedName] of [
  ["المدخل", "en", "Entrance"],
  ["Entrance", "ar", "المدخل"],
  ["Main Gate", "ar", "Main Gate"],
]) {
  test(`translateStandName returns ${expectedName} for ${name} in ${language}`, () => {
    assert.equal(translateStandName(name, language), expectedName);
  });
}
