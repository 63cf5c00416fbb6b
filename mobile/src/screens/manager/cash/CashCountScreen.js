import { useState } from "react";
import CountForm from "../../../components/cash/CountForm.js";
import CountResult from "../../../components/cash/CountResult.js";
import { useCashCountCreation } from "../../../hooks/queries/cash.js";
import { useLocale } from "../../../hooks/useLocale.js";

/** `countFields` are `dayId`, `staffId`, and either `shiftIndex` or `replacesCountId`. */
export default function CashCountScreen({ route }) {
  const { staffName, ...countFields } = route.params;
  const { t } = useLocale();
  const creation = useCashCountCreation();
  const [savedCount, setSavedCount] = useState(null);

  if (savedCount) return <CountResult count={savedCount} staffName={staffName} />;
  return (
    <CountForm
      title={countFields.replacesCountId ? t("shift.recount") : t("shift.end")}
      subtitle={staffName}
      creation={creation}
      onSubmit={(countedMinor) =>
        creation.runAction({ ...countFields, countedMinor }, setSavedCount)
      }
    />
  );
}
