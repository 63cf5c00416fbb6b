import { CURRENCIES, parseAmount } from "@naqra/domain/amount";
import { useCallback, useState } from "react";
import { applyAmountKey } from "../utils/amountInput.js";
import { useVenue } from "./useVenue.js";

/** Holds an amount that is typed on NumberPad or set by a preset. A key replaces a preset. */
export function useAmountInput({ maxIntegerDigits } = {}) {
  const { currency } = useVenue();
  const { fractionDigits } = CURRENCIES[currency];
  const [{ amountText, presetMinor }, setInput] = useState({ amountText: "", presetMinor: null });

  const pressKey = useCallback(
    (key) =>
      setInput((input) => ({
        amountText: applyAmountKey(input.amountText, key, { fractionDigits, maxIntegerDigits }),
        presetMinor: null,
      })),
    [fractionDigits, maxIntegerDigits],
  );

  return {
    amountText,
    amountMinor: presetMinor ?? parseAmount(amountText, currency) ?? 0,
    pressKey,
    selectPreset: (amountMinor) => setInput({ amountText: "", presetMinor: amountMinor }),
  };
}
