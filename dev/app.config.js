const path = require("node:path");
const appConfig = require("../app.json");

// The app's own config, with asset paths that also hold from this folder.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll("./assets", path.join(__dirname, "../assets")));
