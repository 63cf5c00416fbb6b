import { createStore } from "zustand";

const EMPTY_SELECTION = {
  /** Null after a read that gave no venue card. */
  lastTappedUid: null,
  /** Always `lastTappedUid` or null. */
  selectedUid: null,
  /** True when the undo of its top-up selected the card again, without a tap. */
  isSelectedByUndo: false,
  /** True while the last tap waits for a write to end or for a result to be dismissed. */
  isTapDeferred: false,
  /** "flowInterrupted" when the last tap closed a screen, "cardChanged" when it only waited. */
  noticeCode: null,
};

/** Holds the entrance's selected card. `useCardSelection` feeds it every read and result. */
export function createEntranceStore() {
  return createStore((set, get) => ({
    ...EMPTY_SELECTION,

    recordTap: (uid) =>
      set({ lastTappedUid: uid, selectedUid: uid, isSelectedByUndo: false, noticeCode: null }),
    deferTap: () => set({ isTapDeferred: true }),
    completeTap: (noticeCode) => set({ isTapDeferred: false, noticeCode }),
    deselectCard: () => set({ selectedUid: null, noticeCode: null }),
    resetSelection: () => set(EMPTY_SELECTION),

    /** A deferred tap has already selected the next card. */
    completeFlow() {
      if (!get().isTapDeferred) get().deselectCard();
    },

    applyResult({ target, errorCode }) {
      const { lastTappedUid, isTapDeferred, deselectCard } = get();
      if (errorCode || isTapDeferred) return;
      // An undone top-up is usually followed by the correct amount on the same card.
      if (target?.cardUid === lastTappedUid) {
        set({ selectedUid: lastTappedUid, isSelectedByUndo: true });
      } else {
        deselectCard();
      }
    },
  }));
}
