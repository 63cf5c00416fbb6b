import { reverseUidBytes } from "@naqra/domain/uid";
import { useEffect } from "react";
import { AppError } from "../lib/errors.js";
import { useCardSource } from "./queries/cards.js";
import { useAction } from "./useAction.js";
import { useReads } from "./useReads.js";
import { useRuntime } from "./useRuntime.js";

async function isCardRegistered(cardSource, uid) {
  try {
    await cardSource.lookUpCard(uid);
    return true;
  } catch (error) {
    if (error.code === "unknown_card" || error.code === "card_not_cached") return false;
    throw error;
  }
}

/**
 * Connects `reader` while the component is mounted, and saves it after it reads a registered card.
 * The byte order under which the card is registered is the reader's byte order.
 */
export function useReaderTest(reader, onPaired) {
  const { adapters, preferencesStore } = useRuntime();
  const cardSource = useCardSource();
  const { cardReader } = adapters;

  useEffect(() => {
    cardReader.setExternalReader({ ...reader, isByteOrderReversed: false });
    return () => cardReader.setExternalReader(preferencesStore.getState().externalReader);
  }, [cardReader, preferencesStore, reader]);

  const { runAction, isPending, error } = useAction(
    async ({ uid, isExternal }) => {
      if (!isExternal) throw new AppError("read_by_phone");
      if (!uid) throw new AppError("reader_test_failed");
      const isForwardMatch = await isCardRegistered(cardSource, uid);
      const isByteOrderReversed = await isCardRegistered(cardSource, reverseUidBytes(uid));
      if (isForwardMatch === isByteOrderReversed) throw new AppError("reader_test_failed");
      preferencesStore
        .getState()
        .savePreferences({ externalReader: { ...reader, isByteOrderReversed } });
    },
    { isErrorInline: true },
  );
  useReads((read) => runAction(read, onPaired));

  return { isPending, error };
}
