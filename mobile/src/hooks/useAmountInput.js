import { CURRENCIES, parseAmount } from "@naqra/domain/amount";
import { useCallback, useState } from "react";
import { applyAmountKey } from "../utils/amountInput.js";
import { useVenue } from "./useVenue.js";

/**
 * Holds an amount that is typed on NumberPad or selected from `presets`. A key replaces a preset,
 * and a selected preset follows changes of its `amountMinor`.
 */
export function useAmountInput({ maxIntegerDigits, presets = [] } = {}) {
  const { currency } = useVenue();
  const { fractionDigits } = CURRENCIES[currency];
  const [{ amountText, presetIndex }, setInput] = useState({ amountText: "", presetIndex: null });

  const pressKey = useCallback(
    (key) =>
      setInput((input) => ({
        amountText: applyAmountKey(input.amountText, key, { fractionDigits, maxIntegerDigits }),
        presetIndex: null,
      })),
    [fractionDigits, maxIntegerDigits],
  );

  return {
    amountText,
    amountMinor: presets[presetIndex]?.amountMinor ?? parseAmount(amountText, currency) ?? 0,
    presetIndex,
    pressKey,
    selectPreset: (index) => setInput({ amountText: "", presetIndex: index }),
  };
}
