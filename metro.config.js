const { getDefaultConfig } = require("expo/metro-config");

// Settings are compiled in, so a cache that ignored them would build the app for the previous Firebase project.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings) };
