/**
 * The fileStorage adapter over `files`, a Map-like object from path to text. It fails wherever the
 * native adapter fails, and tracks what a power loss could undo.
 */
export function createFakeFileStorage(files = new Map()) {
  let isDiskFull = false;
  const pathsWithUnflushedText = new Set();
  /** Each path created or removed since its directory's flush, with its text before, if any. */
  const unflushedEntries = new Map();

  function readFile(path) {
    if (!files.has(path)) throw new Error(`File does not exist: ${path}`);
    return files.get(path);
  }

  function trackEntryChange(path) {
    if (!unflushedEntries.has(path)) unflushedEntries.set(path, files.get(path));
  }

  function deleteFile(path) {
    trackEntryChange(path);
    files.delete(path);
  }

  return {
    readFile,
    deleteFile,

    listFiles(directoryPath) {
      const prefix = `${directoryPath}/`;
      return [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length))
        .filter((fileName) => !fileName.includes("/"));
    },

    writeFile(path, text) {
      if (!files.has(path)) trackEntryChange(path);
      pathsWithUnflushedText.add(path);
      // A native write truncates the file before it fails.
      files.set(path, isDiskFull ? "" : text);
      if (isDiskFull) throw new Error(`No space left on device: ${path}`);
    },

    renameFile(sourcePath, targetPath) {
      if (files.has(targetPath)) throw new Error(`File already exists: ${targetPath}`);
      trackEntryChange(targetPath);
      files.set(targetPath, readFile(sourcePath));
      deleteFile(sourcePath);
      if (pathsWithUnflushedText.has(sourcePath)) pathsWithUnflushedText.add(targetPath);
      else pathsWithUnflushedText.delete(targetPath);
    },

    flushFile(path) {
      if (!files.has(path)) throw new Error(`File does not exist: ${path}`);
      pathsWithUnflushedText.delete(path);
    },

    flushDirectory(directoryPath) {
      for (const path of unflushedEntries.keys()) {
        if (path.startsWith(`${directoryPath}/`)) unflushedEntries.delete(path);
      }
    },

    /** While `value` is true, every `writeFile` throws. */
    setDiskFull(value) {
      isDiskFull = value;
    },

    /**
     * Undoes each unflushed creation, rename and deletion for which `isChangeLost()` is true, and
     * truncates unflushed text to `getKeptLength(length)`. By default, all of it is lost.
     */
    cutPower({ isChangeLost = () => true, getKeptLength = () => 0 } = {}) {
      for (const [path, previousText] of unflushedEntries) {
        if (!isChangeLost()) continue;
        if (previousText === undefined) files.delete(path);
        else files.set(path, previousText);
      }
      for (const path of pathsWithUnflushedText) {
        const text = files.get(path);
        if (text) files.set(path, text.slice(0, getKeptLength(text.length)));
      }
      unflushedEntries.clear();
      pathsWithUnflushedText.clear();
    },
  };
}
