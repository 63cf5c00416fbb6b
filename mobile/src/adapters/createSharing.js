import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark. */
function ensureByteOrderMark(text) {
  return text.replace(/^\uFEFF*/, "\uFEFF");
}

/** Both methods also resolve when the user dismisses the share sheet. */
export function createSharing() {
  return {
    async shareCsv({ fileName, text }) {
      const file = new File(Paths.cache, fileName);
      file.write(ensureByteOrderMark(text));
      await shareAsync(file.uri, {
        mimeType: "text/csv",
        UTI: "public.comma-separated-values-text",
      });
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
