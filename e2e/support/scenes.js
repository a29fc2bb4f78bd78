const path = require("node:path");

const SCENE_DIRECTORY = path.join(__dirname, "../../server/dev/scenes");

/** Returns the path of one of the demo account's pictures, such as "ramen". */
function getScenePath(name) {
  return path.join(SCENE_DIRECTORY, `${name}.jpg`);
}

module.exports = { getScenePath };
