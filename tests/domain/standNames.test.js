import assert from "node:assert/strict";
import { test } from "node:test";
import { addDisplayNames, isStandNameTaken, translateStandName } from "@naqra/domain/standNames";

for (const [name, language, expectedName] of [
  ["المدخل", "en", "Entrance"],
  ["Entrance", "ar", "المدخل"],
  ["المدخل 2", "en", "Entrance 2"],
  ["المدخل (2)", "en", "Entrance (2)"],
  ["Entrance Bar", "ar", "Entrance Bar"],
  ["Main Gate", "ar", "Main Gate"],
]) {
  test(`translateStandName returns ${expectedName} for ${name} in ${language}`, () => {
    assert.equal(translateStandName(name, language), expectedName);
  });
}

test("the default entrance's name is taken in both languages", () => {
  assert.equal(
    isStandNameTaken([{ id: "a", name: "المدخل" }], { id: "b", name: "Entrance" }),
    true,
  );
});

test("entrances with the default name in two languages are numbered", () => {
  const stands = addDisplayNames([
    { id: "a", name: "المدخل", createdAt: "2027-01-01" },
    { id: "b", name: "Entrance", createdAt: "2027-01-02" },
  ]);

  assert.deepEqual(
    stands.map(({ displayName }) => displayName),
    ["المدخل (1)", "Entrance (2)"],
  );
});
