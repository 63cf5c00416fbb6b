import { getDocumentAsync } from "expo-document-picker";

export function createBrowserDocumentPicker() {
  return {
    async pickTableFile() {
      const result = await getDocumentAsync({ base64: false });
      if (result.canceled) return null;
      const [{ file }] = result.assets;
      return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        readText: () => file.text(),
      };
    },
  };
}
