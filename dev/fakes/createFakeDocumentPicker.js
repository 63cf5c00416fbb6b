import { SUPPLIER_CARD_LIST } from "../demoData.js";

/** Picks the demo supplier card list by default. `systemPicker` is a real documentPicker. */
export function createFakeDocumentPicker(systemPicker) {
  let pickedFile = SUPPLIER_CARD_LIST;
  let isSystemPickerEnabled = false;

  return {
    async pickTextFile() {
      if (isSystemPickerEnabled) return systemPicker.pickTextFile();
      if (!pickedFile) return null;
      const { name, text } = pickedFile;
      return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
    },

    /** `file` is `{ name, text }`, or null for a cancelled picker. */
    setPickedFile(file) {
      pickedFile = file;
    },

    setSystemPickerEnabled(value) {
      isSystemPickerEnabled = value;
    },
  };
}
