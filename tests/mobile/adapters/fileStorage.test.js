import { File, Paths } from "expo-file-system";
import { createFileStorage } from "../../../mobile/src/adapters/createFileStorage.js";

// jest-expo backs expo-file-system with the library's own in-memory native module.
const fileStorage = createFileStorage();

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
