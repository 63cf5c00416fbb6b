import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { getWorkspacePath, runExpo } from "./runExpo.js";

const PROMPT_KEYS = ["NFCReaderUsageDescription", "NSBluetoothAlwaysUsageDescription"];

function introspectConfig() {
  const { status, stdout, stderr } = runExpo(["config", "--type", "introspect", "--json"]);
  assert.equal(status, 0, stderr);
  return JSON.parse(stdout);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const [mainActivity] = application.activity;

function resolveAssetPath(assetPath) {
  return path.join(getWorkspacePath("mobile"), assetPath);
}

function readLocale(language) {
  return JSON.parse(readFileSync(resolveAssetPath(config.locales[language]), "utf8"));
}

function getManifestAttributes(tagName) {
  return manifest[tagName].map((element) => element.$);
}

test("Android requests only the permissions that the app uses", () => {
  const permissions = getManifestAttributes("uses-permission")
    .filter((attributes) => attributes["tools:node"] !== "remove")
    .map((attributes) => attributes["android:name"]);

  assert.deepEqual(permissions.sort(), [
    "android.permission.BLUETOOTH",
    "android.permission.BLUETOOTH_ADMIN",
    "android.permission.BLUETOOTH_CONNECT",
    "android.permission.BLUETOOTH_SCAN",
    "android.permission.INTERNET",
    "android.permission.MODIFY_AUDIO_SETTINGS",
    "android.permission.NFC",
    "android.permission.VIBRATE",
  ]);
});

test("sounds need no microphone permission", () => {
  assert.doesNotMatch(JSON.stringify(manifest), /RECORD_AUDIO/);
  assert.equal(ios.infoPlist.NSMicrophoneUsageDescription, undefined);
});

test("neither platform declares background audio", () => {
  assert.doesNotMatch(JSON.stringify(manifest), /FOREGROUND_SERVICE|expo\.modules\.audio/);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

test("Android keeps the activity when the appearance changes", () => {
  assert.match(mainActivity.$["android:configChanges"], /\buiMode\b/);
});

test("Android requests location only up to API level 30", () => {
  assert.deepEqual(getManifestAttributes("uses-permission-sdk-23"), [
    { "android:name": "android.permission.ACCESS_COARSE_LOCATION", "android:maxSdkVersion": "30" },
    { "android:name": "android.permission.ACCESS_FINE_LOCATION", "android:maxSdkVersion": "30" },
  ]);
});

test("Android declares that scanning never derives location", () => {
  const scanPermission = getManifestAttributes("uses-permission").find(
    (attributes) => attributes["android:name"] === "android.permission.BLUETOOTH_SCAN",
  );

  assert.equal(scanPermission["android:usesPermissionFlags"], "neverForLocation");
});

test("Android declares reader hardware as optional", () => {
  const requiredValues = getManifestAttributes("uses-feature").map(
    (attributes) => attributes["android:required"],
  );

  assert.deepEqual(new Set(requiredValues), new Set(["false"]));
});

test("Android excludes app data from backup and device transfer", () => {
  assert.equal(application.$["android:allowBackup"], "false");
  assert.equal(
    application.$["android:dataExtractionRules"],
    "@xml/secure_store_data_extraction_rules",
  );
});

test("Android keeps the activity when a keyboard reader connects", () => {
  const configChanges = mainActivity.$["android:configChanges"].split("|");

  for (const name of ["keyboard", "keyboardHidden", "navigation"]) {
    assert.ok(configChanges.includes(name), `android:configChanges lacks ${name}`);
  }
});

test("iOS has only the NFC tag entitlement", () => {
  assert.deepEqual(ios.entitlements, { "com.apple.developer.nfc.readersession.formats": ["TAG"] });
});

test("iOS declares the ISO 7816 application identifiers", () => {
  assert.deepEqual(
    ios.infoPlist["com.apple.developer.nfc.readersession.iso7816.select-identifiers"],
    ["D2760000850100", "D2760000850101"],
  );
});

test("iOS declares only the NFC and Bluetooth prompts", () => {
  // expo-dev-launcher removes its local network prompt from release builds.
  const promptKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && !ios.infoPlist[key].includes("Expo Dev Launcher"),
  );

  assert.deepEqual(promptKeys.sort(), PROMPT_KEYS);
});

for (const key of [...PROMPT_KEYS, "CFBundleDisplayName"]) {
  test(`iOS has ${key} in English and Arabic`, () => {
    assert.equal(readLocale("en").ios[key], ios.infoPlist[key]);
    assert.match(readLocale("ar").ios[key], /نقرة/);
  });
}

test("iOS blocks cleartext traffic outside the local network", () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test("iOS adopts the scene life cycle, which Xcode 27 builds require", () => {
  assert.ok(ios.infoPlist.UIApplicationSceneManifest);
});

test("both platforms are locked to portrait", () => {
  assert.equal(mainActivity.$["android:screenOrientation"], "portrait");
  assert.doesNotMatch(ios.infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/);
});

test("the configured icon and splash images exist", () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const [, splashOptions] = config.plugins.find(([name]) => name === "expo-splash-screen");

  for (const imagePath of [config.icon, foregroundImage, monochromeImage, splashOptions.image]) {
    assert.ok(existsSync(resolveAssetPath(imagePath)), `${imagePath} does not exist`);
  }
});
