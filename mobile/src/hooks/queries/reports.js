import { getWorkbookFileName } from "@naqra/domain/reportFileNames";
import { useFileSharing } from "../useFileSharing.js";
import { useRuntime } from "../useRuntime.js";

/** The action's input is `{ from, to, lang }`. */
export function useWorkbookSharing() {
  const { reportApi } = useRuntime().services;
  return useFileSharing(
    (query) => ({
      fileName: getWorkbookFileName(query),
      download: (options) => reportApi.downloadWorkbook(query, options),
    }),
    { isErrorInline: true },
  );
}
