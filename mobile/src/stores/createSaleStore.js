import { isEqual } from "es-toolkit";
import { createStore } from "zustand";
import { applyAmountKey, BACKSPACE_KEY } from "../utils/amountInput.js";
import {
  changeItemQuantity,
  getItemQuantity,
  isDraftChargeable,
  listOrderedItems,
  toChargeFields,
} from "../utils/saleDraft.js";

const EMPTY_SALE = {
  draft: { amountText: "", items: [], note: "" },
  /** An unpaid draft can be armed again, but the next key or price starts a new sale. */
  isDraftUnpaid: false,
  /** The amount was typed before Keypad lost the focus, so the next key does not extend it. */
  isAmountStale: false,
  /** The charge fields at the time of arming. A later price change does not alter them. */
  armedCharge: null,
  /** Keypad itself waits for the card. */
  isQuickArmed: false,
};

/** Holds a stand's sale in progress. */
export function createSaleStore() {
  return createStore((set, get) => {
    /** Every edit disarms. */
    function editDraft(changes) {
      set({ draft: { ...get().draft, ...changes }, isDraftUnpaid: false, isQuickArmed: false });
    }

    function setAmountText(amountText) {
      editDraft({ amountText });
      set({ isAmountStale: false });
    }

    function changeQuantity(price, quantityChange) {
      editDraft({ items: changeItemQuantity(get().draft.items, price, quantityChange) });
    }

    function deleteLastInput() {
      const { draft } = get();
      const lastItem = listOrderedItems(draft).at(-1);
      if (draft.amountText === "" && lastItem) changeQuantity(lastItem, -1);
      else setAmountText(draft.amountText.slice(0, -1));
    }

    function discardUnpaidDraft() {
      if (get().isDraftUnpaid) set(EMPTY_SALE);
    }

    /** Unlike an edit by the seller, a change of price leaves `isDraftUnpaid` unchanged. */
    function repriceItems(items) {
      const { draft } = get();
      if (!isEqual(items, draft.items)) set({ draft: { ...draft, items }, isQuickArmed: false });
    }

    return {
      ...EMPTY_SALE,

      pressKey(key, fractionDigits) {
        if (key === BACKSPACE_KEY) {
          deleteLastInput();
          return;
        }
        discardUnpaidDraft();
        const amountText = get().isAmountStale ? "" : get().draft.amountText;
        setAmountText(applyAmountKey(amountText, key, { fractionDigits }));
      },
      addItem(price) {
        discardUnpaidDraft();
        const isNewOrder = listOrderedItems(get().draft).length === 0;
        if (isNewOrder && get().isAmountStale) setAmountText("");
        changeQuantity(price, 1);
      },
      changeQuantity,
      clearAmount: () => setAmountText(""),
      setNote: (note) => set({ draft: { ...get().draft, note }, isQuickArmed: false }),
      clearSale: () => set(EMPTY_SALE),

      /** Keypad calls it when it regains the focus. An interrupted quick sale becomes unpaid. */
      resumeSale: () =>
        set(({ draft, isDraftUnpaid, isQuickArmed }) => ({
          draft: { ...draft, items: listOrderedItems(draft) },
          isDraftUnpaid: isDraftUnpaid || isQuickArmed,
          isAmountStale: true,
          isQuickArmed: false,
        })),

      applyPrices: (prices) =>
        repriceItems(
          get().draft.items.map((item) => ({
            ...item,
            ...prices.find(({ name }) => name === item.name),
          })),
        ),

      /** Follows a rename or a removal, which `applyPrices` cannot match by name. */
      replaceItemPrice({ oldPrice, newPrice }) {
        const { items } = get().draft;
        const quantity = getItemQuantity(items, oldPrice.name);
        if (quantity === 0) return;
        const otherItems = items.filter(({ name }) => name !== oldPrice.name);
        repriceItems(newPrice ? changeItemQuantity(otherItems, newPrice, quantity) : otherItems);
      },

      /** Returns the armed charge, or null when the draft cannot be charged. */
      armSale(currency, { isQuickArmed = false } = {}) {
        const { draft } = get();
        if (!isDraftChargeable(draft, currency)) return null;
        set({ armedCharge: toChargeFields(draft, currency), isQuickArmed });
        return get().armedCharge;
      },

      /**
       * Returns the armed charge with `tipMinor`, or null once a card has been read. The draft
       * holds no tip, so the next arming starts without one.
       */
      setTip(tipMinor) {
        const { armedCharge } = get();
        if (armedCharge) set({ armedCharge: { ...armedCharge, tipMinor } });
        return get().armedCharge;
      },

      /** Returns the armed charge to the first caller only, so one arming accepts one read. */
      takeArmedCharge() {
        const { armedCharge } = get();
        set({ armedCharge: null });
        return armedCharge;
      },

      recordResult({ operation, errorCode }) {
        if (operation.type !== "charge") return;
        set(errorCode ? { isDraftUnpaid: true, isQuickArmed: false } : EMPTY_SALE);
      },
    };
  });
}
