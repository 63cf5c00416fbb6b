import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";

function createStorage() {
  const files = new Map([["queue/1.json", "first"]]);
  return { fileStorage: createFakeFileStorage(files), getFiles: () => Object.fromEntries(files) };
}

test("a power cut truncates unflushed text", () => {
  const { fileStorage } = createStorage();
  fileStorage.writeFile("queue/2.json", "second");
  fileStorage.flushDirectory("queue");

  fileStorage.cutPower({ getKeptLength: () => 3 });

  expect(fileStorage.readFile("queue/2.json")).toBe("sec");
});

test.each([
  ["creation", (fileStorage) => fileStorage.writeFile("queue/2.json", "second")],
  ["rename", (fileStorage) => fileStorage.renameFile("queue/1.json", "queue/2.json")],
  ["deletion", (fileStorage) => fileStorage.deleteFile("queue/1.json")],
])("a power cut undoes a %s whose directory is not flushed", (_, changeDirectory) => {
  const { fileStorage, getFiles } = createStorage();
  changeDirectory(fileStorage);
  fileStorage.flushDirectory("pending");

  fileStorage.cutPower();

  expect(getFiles()).toEqual({ "queue/1.json": "first" });
});
