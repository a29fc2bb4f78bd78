// Usage: node e2e/captureScreenshots.js DIRECTORY [PLAYWRIGHT_ARGUMENT...]
const { spawnSync } = require("node:child_process");
const path = require("node:path");

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error("Usage: npm run screenshots -- DIRECTORY");
  process.exit(2);
}

const { status } = spawnSync(
  "npx",
  ["playwright", "test", "--project=screenshots", ...playwrightArguments],
  { stdio: "inherit", env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) } }
);
process.exit(status ?? 1);
