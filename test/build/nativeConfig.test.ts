import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { version } from "../../package.json";

// Introspection runs the config plugins in memory, so it needs neither Xcode nor the Android SDK.
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const blockedPermissions = manifest["uses-permission"]
  .filter(({ $ }) => $["tools:node"] === "remove")
  .map(({ $ }) => $["android:name"]);

test("iOS adopts the scene life cycle, without which an Xcode 27 build crashes at launch", () => {
  const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
});

test("the app has the package's version", () => {
  assert.equal(infoPlist.CFBundleShortVersionString, version);
});

test("both platforms have the same build number, above the first release's", () => {
  assert.equal(String(config.android.versionCode), infoPlist.CFBundleVersion);
  assert.ok(config.android.versionCode > 1);
});

test("Android keeps the permission that haptics need", () => {
  assert.ok(!blockedPermissions.includes("android.permission.VIBRATE"));
});

test("iOS may run the background task that checks for alerts", () => {
  assert.ok(infoPlist.UIBackgroundModes.includes("processing"));
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, ["com.expo.modules.backgroundtask.processing"]);
});

test("iOS declares no background mode for push notifications", () => {
  assert.ok(!infoPlist.UIBackgroundModes.includes("remote-notification"));
});

test("Android's notifications have the app's own icon", () => {
  const iconEntry = manifest.application[0]["meta-data"].find(
    ({ $ }) => $["android:name"] === "expo.modules.notifications.default_notification_icon",
  );
  assert.equal(iconEntry.$["android:resource"], "@drawable/notification_icon");
});
