import { getFileErrorCode, MAX_CARD_LIST_BYTES } from "@naqra/domain/cardList";
import { useAction } from "./useAction.js";
import { useAdapters } from "./useAdapters.js";

/** Resolves with `{ content, errorCode }`. `content` is `{ text }` or `{ xlsxBytes }`. */
async function readCardListFile(file) {
  if (file.sizeBytes > MAX_CARD_LIST_BYTES) return { errorCode: "file_too_large" };
  const content = /\.xlsx$/i.test(file.name)
    ? { xlsxBytes: await file.readBytes() }
    : { text: await file.readText() };
  if (content.text === null) return { errorCode: "invalid_encoding" };
  return { content, errorCode: getFileErrorCode(content) };
}

/** Resolves with `{ name, content, errorCode }`, or null when the user cancels. */
export function useCardListPicker() {
  const { documentPicker } = useAdapters();
  return useAction(async () => {
    const file = await documentPicker.pickTableFile();
    return file && { name: file.name, ...(await readCardListFile(file)) };
  });
}
