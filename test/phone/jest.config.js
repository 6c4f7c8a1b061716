const path = require("node:path");
const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// A time zone behind both UTC and IST exposes any date that is converted through the wrong zone.
process.env.TZ = "America/Los_Angeles";

// Keeps Node's fetch: expo/fetch, which would replace it, needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const SOURCE_PATTERN = "\\.[jt]sx?$";

// Regular expressions for the name prefixes of packages that Node cannot require as published.
const BABEL_PACKAGES = "@?react-native|@?expo|standard-navigation";
const ESM_PACKAGES = "@?firebase|p-retry|p-timeout|is-network-error";

function createProject(preset) {
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    displayName: preset.displayName,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    rootDir: path.join(__dirname, "../.."),
    roots: ["<rootDir>/test/phone"],
    globalSetup: require.resolve("./support/createCompany.js"),
    testEnvironment: require.resolve("./support/environment.js"),
    setupFiles: [require.resolve("./support/mockNativeModules.ts")],
    setupFilesAfterEnv: [require.resolve("./support/hooks.ts")],
    transform: {
      [`/node_modules/(${ESM_PACKAGES})`]: require.resolve("./support/esmTransformer.js"),
      // jest-expo's platform presets expect a Babel config file, which the app does not have.
      [SOURCE_PATTERN]: [babelJest, { ...babelOptions, presets: ["babel-preset-expo"] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${BABEL_PACKAGES}|${ESM_PACKAGES})`],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(createProject),
  maxWorkers: 2,
  // Repeats the failures at the end, below the console output.
  reporters: [["default", { summaryThreshold: 0 }]],
  // With a cold cache, the first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
