import { SUPPLIER_CARD_LIST } from "../demoData.js";

/** Picks the demo supplier card list by default. `systemPicker` is a real documentPicker. */
export function createFakeDocumentPicker(systemPicker) {
  let pickedFile = SUPPLIER_CARD_LIST;
  let isSystemPickerEnabled = false;

  return {
    async pickTableFile() {
      if (isSystemPickerEnabled) return systemPicker.pickTableFile();
      if (!pickedFile) return null;
      const { name, text, bytes = new TextEncoder().encode(text) } = pickedFile;
      return {
        name,
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        readText: async () => text,
      };
    },

    /** `file` is `{ name, text }`, `{ name, bytes }`, or null for a cancelled picker. */
    setPickedFile(file) {
      pickedFile = file;
    },

    setSystemPickerEnabled(value) {
      isSystemPickerEnabled = value;
    },
  };
}
