/**
 * The fileStorage adapter over `files`, a Map-like object from path to text. It fails wherever the
 * native adapter fails.
 */
export function createFakeFileStorage(files = new Map()) {
  let isDiskFull = false;

  function readFile(path) {
    if (!files.has(path)) throw new Error(`File does not exist: ${path}`);
    return files.get(path);
  }

  return {
    readFile,

    listFiles(directoryPath) {
      const prefix = `${directoryPath}/`;
      return [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length))
        .filter((fileName) => !fileName.includes("/"));
    },

    writeFile(path, text) {
      // A native write truncates the file before it fails.
      files.set(path, isDiskFull ? "" : text);
      if (isDiskFull) throw new Error(`No space left on device: ${path}`);
    },

    renameFile(sourcePath, targetPath) {
      if (files.has(targetPath)) throw new Error(`File already exists: ${targetPath}`);
      files.set(targetPath, readFile(sourcePath));
      files.delete(sourcePath);
    },

    deleteFile(path) {
      files.delete(path);
    },

    /** While `value` is true, every `writeFile` throws. */
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
