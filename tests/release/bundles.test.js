import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { getWorkspacePath } from "./runExpo.js";

const EXPORT_DIRECTORY = path.join(getWorkspacePath("mobile"), "dist");
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const MAX_BUNDLE_SIZE_BYTES = 8_000_000;
const DEVELOPMENT_STRINGS = [
  "market@example.com",
  "club@example.com",
  "naqra-demo-password",
  "createFake",
];

function readExportedFile(relativePath) {
  const filePath = path.join(EXPORT_DIRECTORY, relativePath);
  assert.ok(
    existsSync(filePath),
    `${filePath} is missing. See "Release checks" in docs/phones.md.`,
  );
  return readFileSync(filePath);
}

const { fileMetadata } = JSON.parse(readExportedFile("metadata.json"));

for (const platform of ["android", "ios"]) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = readExportedFile(bundlePath);

  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(bundle.subarray(0, 8).toString("hex"), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle is 8 MB or less`, (context) => {
    context.diagnostic(`${bundle.length} bytes`);

    assert.ok(bundle.length <= MAX_BUNDLE_SIZE_BYTES, `The bundle has ${bundle.length} bytes`);
  });

  test(`the ${platform} bundle has no test login or fake`, () => {
    // Hermes stores a string as UTF-16 when it contains a non-ASCII character.
    const matches = DEVELOPMENT_STRINGS.filter(
      (text) => bundle.includes(text) || bundle.includes(Buffer.from(text, "utf16le")),
    );

    assert.deepEqual(matches, []);
  });

  test(`the ${platform} bundle has first-party modules only from domain/ and mobile/`, () => {
    const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`));

    const directories = ["dev", "domain", "mobile", "server", "tests"].filter((directory) =>
      sources.some((source) => source.startsWith(`/${directory}/`)),
    );

    assert.deepEqual(directories, ["domain", "mobile"]);
  });
}
