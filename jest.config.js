// These packages are published as untranspiled source or as ES modules.
const TRANSPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@sentry/react-native",
  "@shopify/flash-list",
  "standard-navigation",
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupJest.js"],
    moduleNameMapper: { "^lucide-react-native/icons/": "<rootDir>/tests/support/IconMock.js" },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ["Array", "Error", "JSON", "Math", "Object", "String", "Symbol"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join("|")})`],
  };
}

export default {
  projects: [
    createProject("ios", ["acceptance", "mobile"]),
    // The rest of tests/mobile covers modules that have no platform code, so it runs once.
    createProject("android", ["acceptance", "mobile/adapters"]),
  ],
  // The two acceptance suites dominate. On 2 cores, the default would run them one after the other.
  maxWorkers: 2,
  testSequencer: "./tests/support/AcceptanceFirstSequencer.js",
  testTimeout: 60_000,
};
