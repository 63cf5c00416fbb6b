import { UNDO_WINDOW_MS } from "@naqra/domain/movementTypes";
import { createStore } from "zustand";
import { applyAmountKey, BACKSPACE_KEY } from "../utils/amountInput.js";

const EMPTY_DRAFT = { amountText: "", items: [], note: "" };
const EMPTY_SALE = { draft: EMPTY_DRAFT, isDraftRefused: false, armedCharge: null, cardUid: null };
const FINAL_UNDO_ERROR_CODES = ["already_compensated", "undo_expired"];

/** Holds the sale in progress: a stand's amount, or the card that the entrance is serving. */
export function createSaleStore() {
  return createStore((set, get) => {
    /** A refused amount stays for another card, but the next input starts a new sale. */
    function editDraft(getChanges) {
      const draft = get().isDraftRefused ? EMPTY_DRAFT : get().draft;
      set({ draft: { ...draft, ...getChanges(draft) }, isDraftRefused: false });
    }

    return {
      ...EMPTY_SALE,
      /** `{ operation, expiresAtMs }` of the last charge or top-up, by the device's clock. */
      undoWindow: null,
      /** The home screen opens the result screen when this changes. */
      lastResult: null,

      pressKey: (key, fractionDigits) =>
        editDraft(({ amountText, items }) =>
          key === BACKSPACE_KEY && amountText === ""
            ? { items: items.slice(0, -1) }
            : { amountText: applyAmountKey(amountText, key, { fractionDigits }) },
        ),
      addItem: (price) => editDraft(({ items }) => ({ items: [...items, price] })),
      setNote: (note) => set({ draft: { ...get().draft, note } }),
      selectCard: (cardUid) => set({ cardUid }),
      clearSale: () => set(EMPTY_SALE),

      armCharge: (armedCharge) => set({ armedCharge }),

      /** Returns the armed charge to the first caller only, so one arming accepts one read. */
      takeArmedCharge() {
        const { armedCharge } = get();
        set({ armedCharge: null });
        return armedCharge;
      },

      recordResult(result, createdAtMs) {
        const { operation, target, errorCode } = result;
        if (errorCode) {
          if (operation.type === "charge") set({ isDraftRefused: true });
          if (FINAL_UNDO_ERROR_CODES.includes(errorCode)) set({ undoWindow: null });
        } else if (operation.type === "charge" || operation.type === "topup") {
          set({
            ...EMPTY_SALE,
            undoWindow: { operation, expiresAtMs: createdAtMs + UNDO_WINDOW_MS },
          });
        } else {
          // After a mistyped top-up, the same guest needs the right amount.
          set({
            cardUid: operation.type === "topup_void" ? target.cardUid : null,
            undoWindow: null,
          });
        }
        set({ lastResult: result });
      },
      clearUndoWindow: () => set({ undoWindow: null }),
    };
  });
}
