const path = require("node:path");

const { expo } = require("../app.json");

// This project only serves JavaScript. Config plugins apply to native builds of the parent project.
module.exports = {
  ...expo,
  icon: path.join("..", expo.icon),
  android: { ...expo.android, adaptiveIcon: undefined },
  platforms: ["ios", "android", "web"],
  plugins: [],
  web: { lang: "ja" }
};
