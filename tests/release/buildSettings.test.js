import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { runExpo } from "./runExpo.js";

const HTTP_URL = "http://localhost:3000";
const URL_ERROR_PATTERN = /EXPO_PUBLIC_API_URL must be an https:\/\/ URL in a production build/;
const SENTRY_PLUGIN = "@sentry/react-native/expo";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "naqra-export-"));
after(() => rmSync(outputDirectory, { recursive: true, force: true }));

function getPlugins(options) {
  return JSON.parse(runExpo(["config", "--json"], options).stdout).plugins;
}

for (const apiUrl of [undefined, HTTP_URL, "https://"]) {
  test(`a production export fails when EXPO_PUBLIC_API_URL is ${apiUrl}`, () => {
    const { status, stderr } = runExpo(["export", "--output-dir", outputDirectory], { apiUrl });

    assert.notEqual(status, 0);
    assert.match(stderr, URL_ERROR_PATTERN);
  });
}

test("the bundling step of a native release build fails with an HTTP URL", () => {
  const bundlePath = path.join(outputDirectory, "index.android.bundle");
  const args = ["export:embed", "--platform", "android", "--dev", "false"];

  const { status, stderr } = runExpo([...args, "--bundle-output", bundlePath], {
    apiUrl: HTTP_URL,
  });

  assert.notEqual(status, 0);
  assert.match(stderr, URL_ERROR_PATTERN);
});

for (const workspace of ["mobile", "dev"]) {
  test(`the debug configuration of ${workspace}/ accepts an HTTP URL`, () => {
    const { status, stderr } = runExpo(["config"], { workspace, apiUrl: HTTP_URL });

    assert.equal(status, 0, stderr);
  });
}

test("omits the Sentry plugin without a DSN", () => {
  assert.ok(!getPlugins().includes(SENTRY_PLUGIN));
});

test("applies the Sentry plugin with a DSN", () => {
  assert.ok(
    getPlugins({ sentryDsn: "https://public@sentry.example.com/1" }).includes(SENTRY_PLUGIN),
  );
});
