const { getDefaultConfig } = require("expo/metro-config");

// Mohar has no native tabs. Without this setting, expo-router bundles their 977 KB icon font on Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

// Settings are compiled in, so a cache that ignored them would build the app for the previous Firebase project.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings) };
