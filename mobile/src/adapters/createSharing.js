import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { StorageError } from "../lib/errors.js";
import { ignoreNativeError } from "./nativeErrors.js";

function writeCacheFile(fileName, bytes) {
  const file = new File(Paths.cache, fileName);
  try {
    file.write(bytes);
  } catch (error) {
    ignoreNativeError(error);
    throw new StorageError({ cause: error });
  }
  return file;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export function createSharing() {
  return {
    /** Android selects apps by `mediaType`, and iOS by the extension of `fileName`. */
    async shareFile({ fileName, mediaType, bytes }) {
      const file = writeCacheFile(fileName, bytes);
      await shareAsync(file.uri, { mimeType: mediaType });
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
