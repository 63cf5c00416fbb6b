import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { test } from "node:test";
import { getWorkspacePath } from "./runExpo.js";

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Returns the autolinking output from which Gradle and CocoaPods build `workspace`, by package. */
function resolveLinkedPackages(workspace, platform) {
  const output = execFileSync(
    process.execPath,
    [resolveModule("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"],
    { cwd: getWorkspacePath(workspace), encoding: "utf8" },
  );
  return new Map(JSON.parse(output).modules.map((entry) => [entry.packageName, entry]));
}

for (const workspace of ["mobile", "dev"]) {
  const androidPackages = resolveLinkedPackages(workspace, "android");
  const applePackages = resolveLinkedPackages(workspace, "apple");

  test(`${workspace} links DurableStorageModule on Android`, () => {
    const [{ modules }] = androidPackages.get("durable-storage").projects;

    assert.deepEqual(
      modules.map(({ classifier }) => classifier),
      ["com.naqra.durablestorage.DurableStorageModule"],
    );
  });

  test(`${workspace} links DurableStorageModule on iOS`, () => {
    const { pods, modules } = applePackages.get("durable-storage");

    assert.deepEqual(
      pods.map(({ podName }) => podName),
      ["DurableStorage"],
    );
    assert.deepEqual(
      modules.map((entry) => entry.class),
      ["DurableStorageModule"],
    );
  });

  test(`${workspace} links HttpClientPackage on Android`, () => {
    const [{ packages }] = androidPackages.get("http-client").projects;

    assert.deepEqual(packages, ["com.naqra.httpclient.HttpClientPackage"]);
  });
}

for (const [packageName, sourcePath] of [
  [
    "react-native",
    "ReactAndroid/src/main/java/com/facebook/react/modules/network/NetworkingModule.kt",
  ],
  ["expo", "android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt"],
]) {
  test(`${packageName} sends requests with the client that HttpClientPackage configures`, () => {
    const packagePath = path.dirname(resolveModule(`${packageName}/package.json`));

    const source = readFileSync(path.join(packagePath, sourcePath), "utf8");

    assert.match(source, /OkHttpClientProvider\.createClient\(/);
    assert.doesNotMatch(source, /\.(protocols|connectionPool|eventListener(Factory)?)\(/);
  });
}
