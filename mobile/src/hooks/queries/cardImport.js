import { getFileErrorCode, MAX_CARD_LIST_BYTES } from "@naqra/domain/cardList";
import { MAX_CARDS_PER_REQUEST } from "@naqra/domain/limits";
import { useState } from "react";
import { useAction } from "../useAction.js";
import { useAdapters } from "../useAdapters.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

/** Resolves with `{ name, text }`, or null when the user cancels. */
export function useCardListPicker() {
  const { documentPicker } = useAdapters();
  return useAction(async () => {
    const file = await documentPicker.pickTextFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_CARD_LIST_BYTES) {
      return { name: file.name, errorCode: "file_too_large" };
    }
    // A phone refuses to decode a file that is not text, such as a spreadsheet's own format.
    const text = await file.readText().catch(() => null);
    const errorCode = text === null ? "invalid_encoding" : getFileErrorCode(text);
    return { name: file.name, text, errorCode };
  });
}

/** Registers cards in several requests. A repeat is harmless: known UIDs are skipped. */
export function useCardImport() {
  const { cardApi } = useRuntime().services;
  const [sentCount, setSentCount] = useState(0);

  const action = useAction(
    async (cards) => {
      let createdCount = 0;
      for (let index = 0; index < cards.length; index += MAX_CARDS_PER_REQUEST) {
        setSentCount(index);
        const response = await cardApi.registerCards(
          cards.slice(index, index + MAX_CARDS_PER_REQUEST),
        );
        createdCount += response.createdCount;
      }
      return { createdCount, duplicateCount: cards.length - createdCount };
    },
    { invalidates: [queryKeys.cards, queryKeys.dashboard], isErrorInline: true },
  );

  return { ...action, sentCount };
}
