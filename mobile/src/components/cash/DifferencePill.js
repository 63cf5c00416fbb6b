import { sumBy } from "es-toolkit";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import StatusPill from "../ui/StatusPill.js";

/** Shows the shortage of `shifts`, or else their surplus, so a surplus never hides a shortage. */
export default function DifferencePill({ shifts }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const differences = shifts.map((shift) => shift.countedMinor - shift.expectedMinor);
  const shortageMinor = sumBy(differences, (differenceMinor) => Math.max(-differenceMinor, 0));
  const surplusMinor = sumBy(differences, (differenceMinor) => Math.max(differenceMinor, 0));
  const amount = formatAmountWithSymbol(shortageMinor || surplusMinor);

  if (shortageMinor > 0) {
    return <StatusPill tone="danger" label={t("shift.shortage", { amount })} />;
  }
  if (surplusMinor > 0) return <StatusPill tone="warning" label={t("shift.surplus", { amount })} />;
  return <StatusPill label={t("day.differences.balanced")} />;
}
