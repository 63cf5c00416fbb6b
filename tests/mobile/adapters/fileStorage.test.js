import { durableStorageModule } from "./support/durableStorageModuleMock.js";
import { File, Paths } from "expo-file-system";
import { createFileStorage } from "../../../mobile/src/adapters/createFileStorage.js";
import { openRecordDirectory } from "../../../mobile/src/offline/openRecordDirectory.js";
import { describeOnPlatform } from "./support/describeOnPlatform.js";

// jest-expo backs expo-file-system with the library's own in-memory native module.
const fileStorage = createFileStorage();

const { flushPath, excludeFromBackup } = durableStorageModule;

beforeEach(() => jest.clearAllMocks());
afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test("writeFile creates missing directories under the document directory", () => {
  fileStorage.writeFile("queue/failed/1.json", "نقرة");

  expect(new File(Paths.document, "queue", "failed", "1.json").textSync()).toBe("نقرة");
});

test("writeFile overwrites an existing file", () => {
  fileStorage.writeFile("state.json", "first version");

  fileStorage.writeFile("state.json", "second");

  expect(fileStorage.readFile("state.json")).toBe("second");
});

test("writeFile throws when the native write fails", () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });

  expect(() => fileStorage.writeFile("queue/1.json", "{}")).toThrow("ENOSPC");
});

test("readFile throws for a missing file", () => {
  expect(() => fileStorage.readFile("missing.json")).toThrow();
});

test("listFiles returns file names without subdirectories", () => {
  fileStorage.writeFile("queue/1.json", "{}");
  fileStorage.writeFile("queue/failed/2.json", "{}");

  expect(fileStorage.listFiles("queue")).toEqual(["1.json"]);
});

test("listFiles returns an empty array for a missing directory", () => {
  expect(fileStorage.listFiles("queue")).toEqual([]);
});

test("renameFile completes synchronously", () => {
  fileStorage.writeFile("queue/1.tmp", "{}");

  fileStorage.renameFile("queue/1.tmp", "queue/1.json");

  expect(fileStorage.listFiles("queue")).toEqual(["1.json"]);
});

test("renameFile creates the target directory", () => {
  fileStorage.writeFile("queue/1.json", "{");

  fileStorage.renameFile("queue/1.json", "quarantine/1.json");

  expect(fileStorage.readFile("quarantine/1.json")).toBe("{");
});

test("renameFile throws when the target exists", () => {
  fileStorage.writeFile("queue/1.tmp", "new");
  fileStorage.writeFile("queue/1.json", "old");

  expect(() => fileStorage.renameFile("queue/1.tmp", "queue/1.json")).toThrow();
});

test("deleteFile removes the file", () => {
  fileStorage.writeFile("queue/1.json", "{}");

  fileStorage.deleteFile("queue/1.json");

  expect(fileStorage.listFiles("queue")).toEqual([]);
});

test("deleteFile ignores a missing file", () => {
  expect(() => fileStorage.deleteFile("queue/1.json")).not.toThrow();
});

test("the first record flushes the new directory's parent, the file and the directory", () => {
  openRecordDirectory(fileStorage, "queue").appendRecord({});

  const flushedNames = flushPath.mock.calls.map(([uri]) => Paths.basename(uri));
  expect(flushedNames).toEqual([Paths.document.name, "record.tmp", "queue"]);
});

test("flushFile throws when the native flush fails", () => {
  expect(() => fileStorage.flushFile("missing.json")).toThrow("ENOENT");
});

test("flushDirectory ignores a missing directory", () => {
  expect(() => fileStorage.flushDirectory("queue")).not.toThrow();
});

describeOnPlatform("ios", () => {
  test("excludes the document directory from iCloud backup", () => {
    createFileStorage();

    expect(excludeFromBackup.mock.calls).toEqual([[Paths.document.uri]]);
  });
});
