import { requireNativeModule } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { ignoreNativeError } from "./nativeErrors.js";

function getFile(path) {
  return new File(Paths.document, path);
}

/** Synchronous text files. Every path is relative to the app's document directory. */
export function createFileStorage() {
  // The source of this module is in mobile/modules/durable-storage.
  const durableStorage = requireNativeModule("DurableStorage");

  // A restored backup would bring back an old queue. Android's manifest disables backups.
  if (Platform.OS === "ios") {
    durableStorage.excludeFromBackup(Paths.document.uri).catch(ignoreNativeError);
  }

  function ensureDirectory(directory) {
    if (directory.exists) return;
    ensureDirectory(directory.parentDirectory);
    directory.create();
    durableStorage.flushPath(directory.parentDirectory.uri);
  }

  return {
    listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },

    readFile(path) {
      return getFile(path).textSync();
    },

    /** Not atomic. For an atomic write, use a temporary path and then `renameFile`. */
    writeFile(path, text) {
      const file = getFile(path);
      ensureDirectory(file.parentDirectory);
      file.write(text);
    },

    /** Throws when `targetPath` exists. */
    renameFile(sourcePath, targetPath) {
      const targetFile = getFile(targetPath);
      ensureDirectory(targetFile.parentDirectory);
      getFile(sourcePath).moveSync(targetFile);
    },

    deleteFile(path) {
      const file = getFile(path);
      if (file.exists) {
        file.delete();
      }
    },

    /** Returns once the file's content is on the storage medium. */
    flushFile(path) {
      durableStorage.flushPath(getFile(path).uri);
    },

    /** Returns once the directory's creations, renames and deletions are on the storage medium. */
    flushDirectory(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (directory.exists) durableStorage.flushPath(directory.uri);
    },
  };
}
