const path = require("node:path");
const appConfig = require("../app.json");

// The app's own config, with asset paths that also hold from this folder.
const { expo } = JSON.parse(JSON.stringify(appConfig).replaceAll("./assets", path.join(__dirname, "../assets")));

module.exports = { expo: { ...expo, extra: { portOffset: process.env.MOHAR_PORT_OFFSET ?? "0" } } };
