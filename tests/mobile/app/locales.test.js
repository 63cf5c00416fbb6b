import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { createI18n } from "../../../mobile/src/lib/createI18n.js";
import arabicLocale from "../../../mobile/src/locales/ar/index.js";
import englishLocale from "../../../mobile/src/locales/en/index.js";
import { API_ERRORS } from "../../../server/src/errors.js";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const LANGUAGES = [
  {
    language: "en",
    texts: flattenLocale(englishLocale),
    pluralForms: ["one", "other"],
    marketWords: /\b(stands?|sellers?|vendors?|organisers?|market|today)\b/i,
  },
  {
    language: "ar",
    texts: flattenLocale(arabicLocale),
    pluralForms: ["zero", "one", "two", "few", "many", "other"],
    marketWords: /كشك|أكشاك|بائع|منظّ?م|زائر|زوّ?ار|سوق|اليوم/,
  },
];
const [{ texts: englishTexts }, { texts: arabicTexts }] = LANGUAGES;
const baseKeys = sortUnique(Object.keys(englishTexts).map(getBaseKey));
const appSource = readSource("mobile/src");

function flattenLocale(locale, prefix = "") {
  const entries = Object.entries(locale).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : Object.entries(flattenLocale(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

function getBaseKey(key) {
  return key.replace(PLURAL_SUFFIX, "").replace(/_night$/, "");
}

function sortUnique(values) {
  return [...new Set(values)].sort();
}

/** Returns the first capture group of each match. */
function listMatches(text, pattern) {
  return sortUnique([...text.matchAll(pattern)].map((match) => match[1]));
}

function readSource(directory, filePattern = /\.js$/) {
  const directoryPath = path.join(__dirname, "../../..", directory);
  return readdirSync(directoryPath, { recursive: true })
    .filter((filePath) => filePattern.test(filePath))
    .map((filePath) => readFileSync(path.join(directoryPath, filePath), "utf8"))
    .join("\n");
}

function listSnakeCaseLiterals(source) {
  return listMatches(source, /"([a-z]+(?:_[a-z]+)+)"/g);
}

function listNamesUnder(prefix) {
  return baseKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

test("both languages have the same keys", () => {
  expect(sortUnique(Object.keys(arabicTexts).map(getBaseKey))).toEqual(baseKeys);
});

test("every form of a text has the same placeholders in both languages", () => {
  const signatures = LANGUAGES.flatMap(({ texts }) => Object.entries(texts)).map(([key, text]) => {
    // Arabic says "one" and "two" with the noun alone.
    const textWithCount = /_(zero|one|two)$/.test(key) ? `${text}{{count}}` : text;
    return `${getBaseKey(key)} ${listMatches(textWithCount, /{{(\w+)}}/g)}`;
  });

  expect(sortUnique(signatures).map((signature) => signature.split(" ")[0])).toEqual(baseKeys);
});

test("every Arabic text is translated", () => {
  const untranslatedKeys = Object.keys(arabicTexts).filter(
    (key) => !/[ء-ي]/.test(arabicTexts[key]),
  );

  expect(untranslatedKeys).toEqual(["languages.en", "common.otherLanguage"]);
});

test("Arabic texts use the digits 0-9", () => {
  expect(Object.values(arabicTexts).filter((text) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
});

test.each([
  [1, "يوم واحد"],
  [2, "يومين"],
  [3, "3 أيام"],
  [11, "11 يومًا"],
  [100, "100 يوم"],
])("Arabic selects the plural form for %i on an engine without PluralRules", (count, daysText) => {
  expect(createI18n("ar").t("terms.validity", { count })).toBe(`رصيدك صالح لمدة ${daysText}`);
});

describe.each(LANGUAGES)("the $language locale", ({ texts, pluralForms, marketWords }) => {
  const keys = Object.keys(texts);

  test("has every plural form of each counted text", () => {
    const pluralKeys = keys.filter((key) => PLURAL_SUFFIX.test(key));
    const countedKeys = Object.keys({ ...englishTexts, ...texts }).filter((key) =>
      PLURAL_SUFFIX.test(key),
    );
    const expectedKeys = countedKeys.flatMap((key) =>
      pluralForms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

    expect(pluralKeys.sort()).toEqual(sortUnique(expectedKeys));
  });

  test("shows no market word at a night venue", () => {
    function getNightText(key) {
      const nightKey = `${getBaseKey(key)}_night${key.match(PLURAL_SUFFIX)?.[0] ?? ""}`;
      return (texts[nightKey] ?? texts[key]).replace(/{{\w+}}/g, "");
    }

    expect(keys.filter((key) => marketWords.test(getNightText(key)))).toEqual([
      "venueTypes.market",
    ]);
  });
});

describe("there is a text for every", () => {
  test("server error code", () => {
    expect(listNamesUnder("errors.")).toEqual(expect.arrayContaining(Object.keys(API_ERRORS)));
  });

  test("error code that the app raises", () => {
    const errorCodes = listMatches(appSource, /(?:App|Request)Error\("(\w+)"/g);

    expect(listNamesUnder("errors.")).toEqual(expect.arrayContaining(errorCodes));
  });

  test("card list error code", () => {
    const errorCodes = listSnakeCaseLiterals(readSource("domain/src", /^cardList.*\.js$/));

    expect(listNamesUnder("cardImport.errors.")).toEqual(errorCodes);
  });

  test("movement type", () => {
    expect(listNamesUnder("movementTypes.")).toEqual(sortUnique(MOVEMENT_TYPES));
  });

  test("activity action", () => {
    // An action ends in a past participle. Error codes are removed first, because some do too.
    const source = (
      readSource("server/src/modules") + readSource("server/src/ledger", /Activity\.js$/)
    ).replace(/ApiError\("\w+"/g, "");
    const actions = listSnakeCaseLiterals(source).filter((name) =>
      /(ed|_held|_reset|_bound|_signed_out|_overridden)$/.test(name),
    );

    expect(listNamesUnder("activity.actions.")).toEqual(actions);
  });
});

describe("the app's source", () => {
  const literalKeys = listMatches(appSource, /"(\w+(?:\.\w+)+)"/g).filter(
    (key) => key.split(".")[0] in englishLocale,
  );
  const translatedKeys = listMatches(appSource, /\bt\(\s*"([^"]+)"/g);
  // `a.${name}` in the source uses each key under "a" whose name the code also contains.
  const keyPatterns = listMatches(appSource, /`(\w+\.[\w.]*\${[^`]+)`/g)
    .filter((template) => template.split(".")[0] in englishLocale)
    .map((template) => new RegExp(`^${template.replace(/\${.+?}/g, "(\\w+)")}$`));

  test("uses no missing key", () => {
    expect([...literalKeys, ...translatedKeys].filter((key) => !baseKeys.includes(key))).toEqual(
      [],
    );
    expect(keyPatterns.filter((pattern) => !baseKeys.some((key) => pattern.test(key)))).toEqual([]);
  });

  test("leaves no key unused", () => {
    const allSource = [appSource, readSource("domain/src"), readSource("server/src")].join("\n");
    const words = new Set(allSource.match(/\w+/g));
    const isUsed = (key) =>
      literalKeys.includes(key) ||
      keyPatterns.some((pattern) => words.has(key.match(pattern)?.[1]));

    expect(baseKeys.filter((key) => !isUsed(key))).toEqual([]);
  });
});
