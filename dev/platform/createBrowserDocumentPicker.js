import { getDocumentAsync } from "expo-document-picker";

export function createBrowserDocumentPicker() {
  return {
    async pickTextFile() {
      const result = await getDocumentAsync({ base64: false });
      if (result.canceled) return null;
      const [{ file }] = result.assets;
      return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
