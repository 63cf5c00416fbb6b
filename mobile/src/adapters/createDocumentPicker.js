import { WORKBOOK_MEDIA_TYPE } from "@naqra/domain/workbook";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { handleNativeError } from "./nativeErrors.js";

// Some Android document providers report a CSV file under an application/* type.
const TABLE_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
  WORKBOOK_MEDIA_TYPE,
];

export function createDocumentPicker() {
  return {
    /**
     * Resolves to null when the user cancels. Check `sizeBytes` before reading. `readText` resolves
     * to null when the platform refuses to decode the file.
     */
    async pickTableFile() {
      const result = await getDocumentAsync({ type: TABLE_MIME_TYPES, copyToCacheDirectory: true });
      if (result.canceled) {
        return null;
      }
      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      return {
        name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
        readText: () => file.text().catch(handleNativeError(() => null)),
      };
    },
  };
}
