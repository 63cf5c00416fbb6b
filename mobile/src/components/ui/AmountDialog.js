import { useAmountInput } from "../../hooks/useAmountInput.js";
import { useLocale } from "../../hooks/useLocale.js";
import AmountDisplay from "./AmountDisplay.js";
import ButtonRow from "./ButtonRow.js";
import DialogFrame from "./DialogFrame.js";
import NumberPad from "./NumberPad.js";
import PillButton from "./PillButton.js";

export default function AmountDialog({ title, maxIntegerDigits, onSubmit, onClose }) {
  const { t } = useLocale();
  const { amountText, amountMinor, pressKey } = useAmountInput({ maxIntegerDigits });
  return (
    <DialogFrame title={title} onClose={onClose}>
      <AmountDisplay amountMinor={amountMinor} amountText={amountText} />
      <NumberPad onKey={pressKey} />
      <ButtonRow>
        <PillButton variant="outline" isLarge label={t("common.cancel")} onPress={onClose} />
        <PillButton
          label={t("common.done")}
          isDisabled={amountText === ""}
          onPress={() => onSubmit(amountMinor)}
        />
      </ButtonRow>
    </DialogFrame>
  );
}
