import { useAction } from "./useAction.js";
import { useRuntime } from "./useRuntime.js";

/**
 * Returns an action that downloads a file behind DownloadDialog and opens the share sheet.
 * `describeFile(input)` returns `{ fileName, download }`, where `download(options)` passes its
 * options to the API client's `download`.
 */
export function useFileSharing(describeFile, actionOptions) {
  const { adapters, overlayStore } = useRuntime();
  const { setDownload } = overlayStore.getState();

  return useAction(async (input) => {
    const { fileName, download } = describeFile(input);
    const abortController = new AbortController();
    const { signal } = abortController;
    const cancel = () => abortController.abort();
    const onProgress = (byteCount) => setDownload({ byteCount, isComplete: false, cancel });

    onProgress(0);
    try {
      const file = await download({ signal, onProgress });
      if (signal.aborted) return;
      // The dialog stays open: iOS does not present a share sheet from a modal that is closing.
      setDownload({ byteCount: file.bytes.length, isComplete: true });
      await adapters.sharing.shareFile({ ...file, fileName });
    } finally {
      setDownload(null);
    }
  }, actionOptions);
}
