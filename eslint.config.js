const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescript = require("typescript-eslint");

const TESTS = ["test/**", "**/*.test.ts", "playwright.config.ts"];

/** What each shipped part may import from the repository, besides itself. None may import dev/ or test/. */
const mayImport = {
  "index.ts": ["components", "lib"],
  app: ["components", "lib", "domain", "assets"],
  components: ["lib", "domain", "assets"],
  lib: ["domain"],
  domain: [],
  functions: ["domain"],
  scripts: ["functions", "domain"],
};

const zones = Object.entries(mayImport).map(([target, allowed]) => ({
  target,
  from: ".",
  except: [target, ...allowed, "node_modules"],
  message: `${target} may import only ${[...allowed, "libraries"].join(", ")}.`,
}));

// Within components/: kit ← actions ← the feature directories ← record ← queue.
const componentZones = [
  { target: "components/kit", from: "components", except: ["kit"] },
  { target: "components/actions", from: "components", except: ["actions", "kit"] },
  { target: "components/!(record|queue)/**", from: "components/record" },
  { target: "components/!(queue)/**", from: "components/queue" },
];

// Metro keeps everything that a package's root exports.
const heavyRoots = [
  { regex: "^date-fns(/locale|/fp)?$", message: "Import one function, as in date-fns/format." },
  { regex: "^@expo/vector-icons$", message: "Import one set, as in @expo/vector-icons/Feather." },
  { regex: "^@expo-google-fonts/[^/]+$", message: "Import one weight, as in @expo-google-fonts/newsreader/500Medium." },
  { regex: "^react-native-chart-kit$", message: "Import react-native-chart-kit/v2." },
];

const serverLibraries = { regex: "^(node:|firebase-admin|firebase-functions)", message: "This code runs on phones." };

const appLibraries = {
  regex: "^(@?react|@?expo|@?firebase(/|$)|@tanstack/|formik)",
  message: "This code runs on the server.",
};

const banImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns: [...heavyRoots, ...patterns] }],
});

const missingInHermes = [
  { property: "toSorted" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
].map((use) => ({ ...use, message: "Hermes, the phones' JavaScript engine, lacks it." }));

const formattedByTheSystem = [
  { property: "toLocaleString" },
  { property: "toLocaleDateString" },
  { property: "toLocaleTimeString" },
  { object: "Intl", property: "NumberFormat" },
  { object: "Intl", property: "DateTimeFormat" },
].map((use) => ({ ...use, message: "Its result differs from phone to phone. Use the formatters in domain/." }));

module.exports = defineConfig([
  globalIgnores(["dist", "functions/build", "dev/out", "**/.expo", "android", "ios", "test-results"]),
  expo,
  {
    // The import rules would otherwise parse every library.
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "max-lines": ["error", 300],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even when there are none.
    files: ["test/browser/support/fixtures.ts"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: [...zones, ...componentZones] }],
    },
  },
  {
    files: ["index.ts", "{app,components,lib,domain}/**"],
    ignores: TESTS,
    rules: {
      ...banImports(serverLibraries),
      "no-restricted-properties": ["error", ...missingInHermes, ...formattedByTheSystem],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value='Asia/Kolkata']", message: "Hermes can refuse this zone. Use +05:30." },
      ],
    },
  },
  { files: ["{functions,scripts}/**"], ignores: TESTS, rules: banImports(appLibraries) },
  { files: ["domain/**"], ignores: TESTS, rules: banImports(appLibraries, serverLibraries) },
]);
