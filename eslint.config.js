import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const IMPORT_ZONES = [
  { target: "./domain", from: ["./server", "./mobile", "./dev", "./tests"] },
  { target: "./server", from: ["./mobile", "./dev", "./tests"] },
  { target: "./mobile", from: ["./server", "./dev", "./tests"] },
  {
    target: ["./mobile/src/*.js", "./mobile/src/!(adapters)/**"],
    from: "./mobile/src/adapters",
    message: "Only mobile/index.js imports adapters.",
  },
  {
    target: ["./mobile/src/screens", "./mobile/src/components"],
    from: ["./mobile/src/stores", "./mobile/src/services", "./mobile/src/offline"],
    message: "Screens and components reach stores, services and offline/ through hooks.",
  },
  { target: "./server/src/ledger", from: "./server/src/modules" },
];

function restrictImports(group, message) {
  return { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] };
}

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
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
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
    files: ["domain/**"],
    rules: restrictImports(["node:*", "react*", "expo*"], "domain performs no I/O."),
  },
  {
    files: ["mobile/src/offline/**"],
    rules: restrictImports(["react*", "expo*", "zustand*"], "offline/ is free of React."),
  },
  {
    files: ["server/src/modules/**"],
    rules: restrictImports(["../*/service.js"], "A module does not call another module's service."),
  },
]);
