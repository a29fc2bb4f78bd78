const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TOOLING_DIRECTORIES = ["./dev", "./test", "./e2e", "./benchmarks"];

// A directory may import only from its own row and the rows below it.
const LAYERS = [
  ["./services"],
  ["./app"],
  ["./components"],
  ["./hooks"],
  ["./contexts"],
  ["./sync"],
  ["./storage", "./api"],
  ["./utils"],
  ["./constants"]
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat()
}));

const MISSING_IN_HERMES = [
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { property: "toSorted" }
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server/.venv", "api/schema.d.ts", "test-results"]),
  expoConfig,
  { rules: { "import/named": "error" } },
  {
    ignores: ["dev/**", "test/**", "e2e/**", "benchmarks/**", "*.config.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: TOOLING_DIRECTORIES }, ...layerZones] }
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES]
    }
  },
  { files: ["test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: [".ci/**", "e2e/**", "benchmarks/**", "plugins/**", "**/*.config.js"],
    languageOptions: { globals: globals.node }
  },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ["e2e/**", "benchmarks/**"], rules: { "react-hooks/rules-of-hooks": "off" } }
]);
