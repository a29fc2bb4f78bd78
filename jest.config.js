const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Without this variable jest-expo replaces fetch with a stub that has no status or body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
process.env.TZ = "Asia/Tokyo";

const modulePathIgnorePatterns = ["<rootDir>/server/", "<rootDir>/dist/", "<rootDir>/dev/dist/"];

function createPhoneProject(displayName, platform, directories) {
  // The preset's Babel caller, plus Metro's flags for Hermes and React Compiler.
  const caller = {
    name: "metro",
    bundler: "jest",
    platform,
    engine: "hermes",
    supportsReactCompiler: true
  };
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    setupFiles: ["./test/setup.js"],
    modulePathIgnorePatterns,
    moduleNameMapper: {
      "^@expo/ui/jetpack-compose$": "<rootDir>/test/fakes/jetpackCompose.js",
      // Metro bundles this `react-native` entry. The package's `main` has the outdated JSX transform.
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src"
    },
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { caller }],
      // Lucide ships its icons as ES modules.
      "\\.mjs$": "babel-jest"
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(lucide-react-native|")
    )
  };
}

module.exports = {
  // With a cold cache, the first screen test also transforms every route.
  testTimeout: 240000,
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: "100%",
  // Otherwise a worker grows to 3 GB, and its exit exceeds the 500 ms timeout of Jest.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createPhoneProject("unit", "ios", ["unit"]),
    createPhoneProject("ios", "ios", ["screens", "services"]),
    createPhoneProject("android", "android", ["screens", "services"]),
    {
      displayName: "sync",
      testMatch: ["<rootDir>/test/simulation/**/*.test.js"],
      modulePathIgnorePatterns
    }
  ]
};
