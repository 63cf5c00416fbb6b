import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { StorageError } from "../../../mobile/src/lib/errors.js";
import { openStoredValue } from "../../../mobile/src/offline/openStoredValue.js";

/** Saves `{ revision }` for each revision from 1 to `revisionCount`. */
function saveRevisions(revisionCount) {
  const files = new Map();
  const fileStorage = createFakeFileStorage(files);
  const openValue = () => openStoredValue(fileStorage, "value");
  const storedValue = openValue();
  for (let revision = 1; revision <= revisionCount; revision += 1) {
    storedValue.saveValue({ revision });
  }
  return { files, fileStorage, storedValue, openValue };
}

test("returns the last saved value after reopening", () => {
  const { openValue } = saveRevisions(3);

  expect(openValue().getValue()).toEqual({ revision: 3 });
});

test("keeps two files at most", () => {
  const { files } = saveRevisions(5);

  expect(files.size).toBe(2);
});

test("stores Arabic text as ASCII, so that a truncated file is still valid UTF-8", () => {
  const { files, openValue } = saveRevisions(0);

  openValue().saveValue({ name: "نقرة 🎄" });

  expect([...files.values()].join()).toMatch(/^[ -~]+$/);
  expect(openValue().getValue()).toEqual({ name: "نقرة 🎄" });
});

test("falls back to the previous value when the last file is truncated", () => {
  const { files, openValue } = saveRevisions(2);

  files.set("value/000000000002.json", '{"revi');

  expect(openValue().getValue()).toEqual({ revision: 1 });
});

test("keeps the fallback value when the next save fails", () => {
  const { files, fileStorage, openValue } = saveRevisions(2);
  files.set("value/000000000002.json", "");
  fileStorage.setDiskFull(true);

  expect(() => openValue().saveValue({ revision: 3 })).toThrow(StorageError);

  expect(openValue().getValue()).toEqual({ revision: 1 });
});

test("returns null after clearValue and reopening", () => {
  const { storedValue, openValue } = saveRevisions(2);

  storedValue.clearValue();

  expect(openValue().getValue()).toBeNull();
});
