import { createStore } from "zustand";
import { applyAmountKey, BACKSPACE_KEY } from "../utils/amountInput.js";

const EMPTY_DRAFT = { amountText: "", items: [], note: "" };
const EMPTY_SALE = { draft: EMPTY_DRAFT, isDraftRefused: false, armedCharge: null, cardUid: null };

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

      recordResult({ operation, target, errorCode }) {
        if (errorCode) {
          if (operation.type === "charge") set({ isDraftRefused: true });
        } else if (operation.type === "charge" || operation.type === "topup") {
          set(EMPTY_SALE);
        } else {
          // After a mistyped top-up, the same guest needs the right amount.
          set({ cardUid: operation.type === "topup_void" ? target.cardUid : null });
        }
      },
    };
  });
}
