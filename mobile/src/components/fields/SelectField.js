import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import OptionRow from "../lists/OptionRow.js";
import DialogFrame from "../ui/DialogFrame.js";
import PillButton from "../ui/PillButton.js";
import PickerField from "./PickerField.js";

/** Each of `options` is `{ value, label }`. `listFooter` follows the options in the dialog. */
export default function SelectField({
  label,
  hint,
  errorText,
  options,
  value,
  onChange,
  listFooter,
}) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        errorText={errorText}
        valueText={selectedOption?.label ?? t("common.choose")}
        isPlaceholder={!selectedOption}
        icon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DialogFrame
          title={label}
          footer={
            <PillButton
              variant="outline"
              label={t("common.cancel")}
              onPress={() => setIsOpen(false)}
            />
          }
          onClose={() => setIsOpen(false)}
        >
          <View role="radiogroup">
            {options.map((option) => (
              <OptionRow
                key={option.value}
                option={option}
                isSelected={option === selectedOption}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
          {listFooter}
        </DialogFrame>
      )}
    </>
  );
}
