import { MAX_CASH_INTEGER_DIGITS } from "@naqra/domain/schemas/cash";
import { useState } from "react";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useFormGuard } from "../../hooks/useFormGuard.js";
import { useLocale } from "../../hooks/useLocale.js";
import AmountField from "../fields/AmountField.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";

/** The screen that takes a count. It shows no expected figure. `children` precede the amount. */
export default function CountForm({ title, subtitle, creation, isBlocked, onSubmit, children }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const requestConfirmation = useConfirmation();
  const [countedMinor, setCountedMinor] = useState(null);
  useFormGuard(countedMinor !== null, creation);

  async function confirmCount() {
    const isConfirmed = await requestConfirmation({
      title: t("shift.confirmTitle", { amount: formatAmountWithSymbol(countedMinor) }),
      message: t("shift.confirmMessage"),
      confirmLabel: t("shift.confirm"),
    });
    if (isConfirmed) onSubmit(countedMinor);
  }

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      footer={
        <PillButton
          label={t("shift.save")}
          isDisabled={countedMinor === null || isBlocked}
          isLoading={creation.isPending}
          onPress={confirmCount}
        />
      }
    >
      <ErrorNotice error={creation.error} />
      {children}
      <Panel>
        <AmountField
          label={t("day.countedCash")}
          hint={t("shift.countHint")}
          size="headline"
          maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
          amountMinor={countedMinor}
          onChange={setCountedMinor}
        />
      </Panel>
    </ScreenLayout>
  );
}
