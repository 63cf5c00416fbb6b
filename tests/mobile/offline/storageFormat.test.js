import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { openStoredValue } from "../../../mobile/src/offline/openStoredValue.js";
import { FORMAT_VERSION } from "../../../mobile/src/offline/storageFormat.js";

const SUBMISSION = { operation: { id: "1" }, target: null, cancelId: "2" };

function createStorage(pendingRecord) {
  const files = new Map([["pending/000000000001.json", JSON.stringify(pendingRecord)]]);
  return { files, openValue: () => openStoredValue(createFakeFileStorage(files), "pending") };
}

test("writes formatVersion in each file", () => {
  const { files, openValue } = createStorage({ request: SUBMISSION });

  openValue().saveValue({ submission: null });

  expect(JSON.parse(files.get("pending/000000000002.json"))).toEqual({
    formatVersion: FORMAT_VERSION,
    submission: null,
  });
});

test("migrates a version 1 value without changing a file", () => {
  const { files, openValue } = createStorage({ request: SUBMISSION });
  const originalFiles = new Map(files);

  const value = openValue().getValue();

  expect(value.submission).toEqual(SUBMISSION);
  expect(files).toEqual(originalFiles);
});

test("migrates the version 1 fallback of a truncated newer file", () => {
  const { files, openValue } = createStorage({ request: SUBMISSION });
  files.set("pending/000000000002.json", '{"formatVersion":2,"subm');

  const value = openValue().getValue();

  expect(value.submission).toEqual(SUBMISSION);
});

test("throws for a file of a later formatVersion", () => {
  const { openValue } = createStorage({ formatVersion: FORMAT_VERSION + 1 });

  expect(openValue).toThrow(`or less, received ${FORMAT_VERSION + 1}`);
});
