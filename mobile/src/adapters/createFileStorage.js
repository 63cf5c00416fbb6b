import { Directory, File, Paths } from "expo-file-system";

function getFile(path) {
  return new File(Paths.document, path);
}

function ensureParentDirectory({ parentDirectory }) {
  if (!parentDirectory.exists) {
    parentDirectory.create({ intermediates: true });
  }
}

/** Synchronous text files. Every path is relative to the app's document directory. */
export function createFileStorage() {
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
      ensureParentDirectory(file);
      file.write(text);
    },

    /** Throws when `targetPath` exists. */
    renameFile(sourcePath, targetPath) {
      const targetFile = getFile(targetPath);
      ensureParentDirectory(targetFile);
      getFile(sourcePath).moveSync(targetFile);
    },

    deleteFile(path) {
      const file = getFile(path);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
