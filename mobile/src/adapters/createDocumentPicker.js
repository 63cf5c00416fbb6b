import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

// Some Android document providers report a CSV file under an application/* type.
const TEXT_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel"];

export function createDocumentPicker() {
  return {
    /** Resolves to null when the user cancels. Check `sizeBytes` before calling `readText`. */
    async pickTextFile() {
      const result = await getDocumentAsync({ type: TEXT_MIME_TYPES, copyToCacheDirectory: true });
      if (result.canceled) {
        return null;
      }
      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
