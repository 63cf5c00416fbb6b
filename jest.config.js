// These packages are published as untranspiled source or as ES modules.
const TRANSPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@sentry",
  "@shopify/flash-list",
  "lucide-react-native",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/{mobile,acceptance}/**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupJest.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join("|")})`],
  };
}

export default {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
};
