import { createFakeFileStorage } from "../../dev/fakes/createFakeFileStorage.js";

/** A device's storage, which outlives its app processes and injects faults between steps. */
export function createDisk(files = new Map()) {
  const fileStorage = createFakeFileStorage(files);
  let scheduledFaults = [];
  let areFlushesIgnored = false;

  function injectDueFaults() {
    for (const fault of scheduledFaults) fault.remainingStepCount -= 1;
    const dueFaults = scheduledFaults.filter((fault) => fault.remainingStepCount === 0);
    scheduledFaults = scheduledFaults.filter((fault) => fault.remainingStepCount > 0);
    for (const fault of dueFaults) fault.inject();
  }

  return {
    setDiskFull: fileStorage.setDiskFull,
    cutPower: fileStorage.cutPower,

    ignoreFlushes() {
      areFlushesIgnored = true;
    },

    /** Calls `inject` after `stepCount` more writes, flushes, renames and deletions. */
    scheduleFault(stepCount, inject) {
      scheduledFaults.push({ remainingStepCount: stepCount, inject });
    },

    clearFaults() {
      scheduledFaults = [];
      fileStorage.setDiskFull(false);
    },

    /** Returns the fileStorage adapter of one app process. A killed process changes no file. */
    openFileStorage(appProcess) {
      function wrapStep(runStep) {
        return (...args) => {
          if (appProcess.isKilled) return;
          runStep(...args);
          injectDueFaults();
        };
      }
      function wrapFlush(flushPath) {
        return wrapStep((path) => {
          if (!areFlushesIgnored) flushPath(path);
        });
      }
      return {
        listFiles: fileStorage.listFiles,
        readFile: fileStorage.readFile,
        writeFile: wrapStep(fileStorage.writeFile),
        renameFile: wrapStep(fileStorage.renameFile),
        deleteFile: wrapStep(fileStorage.deleteFile),
        flushFile: wrapFlush(fileStorage.flushFile),
        flushDirectory: wrapFlush(fileStorage.flushDirectory),
      };
    },
  };
}
