import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { createDocumentPicker } from "../../../mobile/src/adapters/createDocumentPicker.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function pickFileWithText(text) {
  // The library copies the file to the cache under a generated name, and may omit its size.
  const file = new File(Paths.cache, "5f0c2e.csv");
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "cards.csv", uri: file.uri }],
  });
  return createDocumentPicker().pickTableFile();
}

test("resolves to null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDocumentPicker().pickTableFile()).toBeNull();
});

test("returns the original name and the size in bytes", async () => {
  expect(await pickFileWithText("نقرة")).toMatchObject({ name: "cards.csv", sizeBytes: 8 });
});

test("readBytes resolves to the file's bytes", async () => {
  const pickedFile = await pickFileWithText("PK");

  expect([...(await pickedFile.readBytes())]).toEqual([0x50, 0x4b]);
});

test("readText resolves to null for a file that the platform cannot decode", async () => {
  const pickedFile = await pickFileWithText("PK");
  jest.spyOn(File.prototype, "text").mockRejectedValueOnce(new Error("Unknown text encoding"));

  expect(await pickedFile.readText()).toBeNull();
});

test("readText resolves to the file's text", async () => {
  const pickedFile = await pickFileWithText("04A1B2C3D4E5F6,ضيف");

  expect(await pickedFile.readText()).toBe("04A1B2C3D4E5F6,ضيف");
});
