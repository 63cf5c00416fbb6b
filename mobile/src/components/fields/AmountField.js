import PencilIcon from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Amount from "../ui/Amount.js";
import AmountDialog from "../ui/AmountDialog.js";
import PickerField from "./PickerField.js";

/** A form field whose amount is entered on the app's keypad. `amountMinor` is null until set. */
export default function AmountField({
  label,
  amountMinor,
  onChange,
  size = "row",
  maxIntegerDigits,
  ...fieldProps
}) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function submitAmount(newAmountMinor) {
    setIsOpen(false);
    onChange(newAmountMinor);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        valueText={
          amountMinor === null ? t("common.enterAmount") : formatAmountWithSymbol(amountMinor)
        }
        isPlaceholder={amountMinor === null}
        icon={PencilIcon}
        onPress={() => setIsOpen(true)}
      >
        {amountMinor === null ? null : <Amount amountMinor={amountMinor} size={size} hasSymbol />}
      </PickerField>
      {isOpen && (
        <AmountDialog
          title={label}
          maxIntegerDigits={maxIntegerDigits}
          onSubmit={submitAmount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
