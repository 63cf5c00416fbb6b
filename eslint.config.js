import { readdirSync } from "node:fs";
import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const SERVER_MODULES = "./server/src/modules";
const SERVER_MODULE_NAMES = readdirSync(new URL(SERVER_MODULES, import.meta.url));
const TOOLING = ["./dev", "./tests", "./benchmarks"];
const MOBILE_VIEWS = ["./mobile/src/screens", "./mobile/src/components"];
const MOBILE_DATA = ["./mobile/src/stores", "./mobile/src/services", "./mobile/src/offline"];

const IMPORT_ZONES = [
  { target: "./domain", from: ["./server", "./mobile", ...TOOLING] },
  { target: "./server", from: ["./mobile", ...TOOLING] },
  { target: "./mobile", from: ["./server", ...TOOLING] },
  {
    target: ["./mobile/src/*.js", "./mobile/src/!(adapters)/**"],
    from: "./mobile/src/adapters",
    message: "Only mobile/index.js imports adapters.",
  },
  {
    target: MOBILE_VIEWS,
    from: MOBILE_DATA,
    message: "Screens and components reach stores, services and offline/ through hooks.",
  },
  { target: "./mobile/src/components", from: "./mobile/src/screens" },
  { target: "./mobile/src/hooks", from: MOBILE_VIEWS },
  { target: MOBILE_DATA, from: [...MOBILE_VIEWS, "./mobile/src/hooks"] },
  {
    target: ["./mobile/src/!(AppRoot).js", "./mobile/src/!(runtime)/**"],
    from: "./mobile/src/runtime",
    message: "Only AppRoot.js imports runtime/. Use useRuntime.",
  },
  { target: "./mobile/src/runtime", from: [...MOBILE_VIEWS, "./mobile/src/navigation"] },
  {
    target: "./mobile/src/lib",
    from: "./mobile/src",
    except: ["./lib", "./locales"],
    message: "lib/ holds library setup and error classes, and imports only locales/.",
  },
  { target: "./server/src/ledger", from: SERVER_MODULES },
  ...SERVER_MODULE_NAMES.map((name) => ({
    target: `${SERVER_MODULES}/!(${name})/**`,
    from: `${SERVER_MODULES}/${name}/service.js`,
    message: "A module does not call another module's service.",
  })),
];

const UNGUARDED_CONTROLS = {
  regex: "^react-native(-gesture-handler)?$",
  importNamePattern: "^(Pressable|Touchable.*|.*Button)$",
  message: "Use components/ui/Touchable.js, which applies the press guard.",
};

// Jest and the browser preview have these APIs, so only a device would show the failure.
const HERMES_MESSAGE = "Hermes does not implement it.";
const ITERATOR_HELPER = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";
const ITERATOR_METHOD = "/^(keys|values|entries|matchAll)$/";

const HERMES_RULES = {
  "no-restricted-globals": ["error", { name: "Iterator", message: HERMES_MESSAGE }],
  "no-restricted-properties": [
    "error",
    { property: "toSorted", message: `${HERMES_MESSAGE} Sort a copy.` },
    { object: "Object", property: "groupBy", message: `${HERMES_MESSAGE} Use es-toolkit.` },
    { object: "Map", property: "groupBy", message: `${HERMES_MESSAGE} Use es-toolkit.` },
    { object: "Array", property: "fromAsync", message: HERMES_MESSAGE },
    {
      object: "Intl",
      allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"],
      message: HERMES_MESSAGE,
    },
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object` +
        `[callee.property.name=${ITERATOR_METHOD}][callee.object.name!="Object"]`,
      message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
    },
    {
      selector: 'ImportDeclaration[source.value="@date-fns/tz"]',
      message: "@date-fns/tz fails on named zones in Hermes. Use the server's utcOffsetMinutes.",
    },
  ],
};

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "*/android", "*/ios", "test-results", "screenshots"]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: {
      // This resolver reads package `exports`, which the default resolver ignores.
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ["{server,tests,benchmarks,dev,.ci}/**", "mobile/plugins/**", "**/*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["tests/{mobile,acceptance}/**", "tests/support/setupJest.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["{domain,mobile}/src/**", "{mobile,dev}/index.js", "dev/{fakes,panel,platform}/**"],
    rules: HERMES_RULES,
  },
  {
    files: ["domain/**"],
    rules: { "import/no-nodejs-modules": "error" },
  },
  {
    files: ["{domain,server,mobile,dev}/**"],
    rules: { "import/no-extraneous-dependencies": "error" },
  },
  {
    files: ["mobile/src/**"],
    // StartupFailure renders without the providers that Touchable needs.
    ignores: ["mobile/src/components/{ui/Touchable,shell/StartupFailure}.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [UNGUARDED_CONTROLS] }] },
  },
  {
    files: ["mobile/src/offline/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ group: ["react*", "expo*", "zustand*"], message: "offline/ has no React." }],
        },
      ],
    },
  },
]);
