import { sumBy } from "es-toolkit";
import { assertAmount } from "./assertAmount.js";

const SIGNS_BY_ENTRY_TYPE = { credit: 1, fee: -1, payout: -1 };

function getPayableMinor({ chargedMinor, tipMinor }, { defaultCommissionBasisPoints }) {
  const exactMinor = (Math.abs(chargedMinor) * defaultCommissionBasisPoints) / 10_000;
  return chargedMinor - Math.sign(chargedMinor) * Math.round(exactMinor) + tipMinor;
}

/** A stand is owed what each close displayed, less commission, with each entry counted once. */
function checkOwedAmounts({ closedDays, standEntries, settings }, { owedMinorByStandId }) {
  const allTotals = closedDays.flatMap(({ stands }) => stands);
  for (const [standId, owedMinor] of owedMinorByStandId) {
    const dayTotals = allTotals.filter(({ id }) => id === standId);
    const entries = standEntries.filter((entry) => entry.standId === standId && !entry.isVoided);
    const expectedMinor =
      sumBy(dayTotals, (totals) => getPayableMinor(totals, settings)) +
      sumBy(entries, ({ type, amountMinor }) => SIGNS_BY_ENTRY_TYPE[type] * amountMinor);
    assertAmount(`The amount owed to stand ${standId}`, owedMinor, expectedMinor);
  }
}

export const STAND_ACCOUNT_CHECKS = [checkOwedAmounts];
