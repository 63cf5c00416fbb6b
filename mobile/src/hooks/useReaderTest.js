import { isRandomUid, reverseUidBytes } from "@naqra/domain/uid";
import { useEffect } from "react";
import { AppError } from "../lib/errors.js";
import { useCardSearch, useCardSource } from "./queries/cards.js";
import { useAction } from "./useAction.js";
import { useDeviceRole } from "./useDeviceRole.js";
import { useReads } from "./useReads.js";
import { useRuntime } from "./useRuntime.js";

// The first byte of a 7-byte UID identifies the manufacturer. NXP makes NTAG and MIFARE chips.
const NXP_UID_PATTERN = /^04.{12}$/;

async function isCardRegistered(cardSource, uid) {
  try {
    await cardSource.lookUpCard(uid);
    return true;
  } catch (error) {
    if (error.code === "unknown_card" || error.code === "card_not_cached") return false;
    throw error;
  }
}

/** Returns whether the reader reverses UIDs, from the byte order under which `uid` is registered. */
async function detectReversalByRegistration(cardSource, uid) {
  const isForwardMatch = await isCardRegistered(cardSource, uid);
  const isReversedMatch = await isCardRegistered(cardSource, reverseUidBytes(uid));
  if (isForwardMatch === isReversedMatch) throw new AppError("reader_test_failed");
  return isReversedMatch;
}

/** Returns whether the reader reverses UIDs, or false when `uid` has no known manufacturer byte. */
function detectReversalByManufacturer(uid) {
  const isReversedMatch = NXP_UID_PATTERN.test(reverseUidBytes(uid));
  const isAmbiguous = isReversedMatch && NXP_UID_PATTERN.test(uid);
  if (isAmbiguous || isRandomUid(uid)) throw new AppError("reader_test_inconclusive");
  return isReversedMatch;
}

/**
 * Connects `reader` while the component is mounted, and saves it with its byte order after it reads
 * a registered card. `isFirstCard` is true on the manager's device of a venue without cards, where
 * an unregistered card passes the test.
 */
export function useReaderTest(reader, onPaired) {
  const { adapters, preferencesStore } = useRuntime();
  const cardSource = useCardSource();
  const cardQuery = useCardSearch({}, { isEnabled: useDeviceRole() === "manager" });
  const isFirstCard = cardQuery.data?.length === 0;
  const { cardReader } = adapters;

  useEffect(() => {
    cardReader.setExternalReader({ ...reader, isByteOrderReversed: false });
    return () => cardReader.setExternalReader(preferencesStore.getState().externalReader);
  }, [cardReader, preferencesStore, reader]);

  const { runAction, isPending, error } = useAction(
    async ({ uid, isExternal }) => {
      if (!isExternal) throw new AppError("read_by_phone");
      if (!uid) throw new AppError("reader_test_inconclusive");
      const isByteOrderReversed = isFirstCard
        ? detectReversalByManufacturer(uid)
        : await detectReversalByRegistration(cardSource, uid);
      preferencesStore
        .getState()
        .savePreferences({ externalReader: { ...reader, isByteOrderReversed } });
    },
    { isErrorInline: true },
  );
  useReads((read) => runAction(read, onPaired));

  return { isFirstCard, isPending, error };
}
