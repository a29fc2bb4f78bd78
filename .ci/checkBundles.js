// Fails when an exported phone bundle contains development or test code.
const assert = require("node:assert");
const fs = require("node:fs");
const path = require("node:path");

for (const platform of ["ios", "android"]) {
  const directory = path.join("dist/_expo/static/js", platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(fs.readFileSync(path.join(directory, mapName), "utf8"));
  const toolingSources = sources.filter((source) => /^\/(dev|test|e2e|benchmarks)\//.test(source));

  assert(sources.includes("/App.js"), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(toolingSources, [], `The ${platform} bundle contains ${toolingSources}`);
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
