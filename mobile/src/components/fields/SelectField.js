import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import PickerField from "./PickerField.js";
import SelectDialog from "./SelectDialog.js";

/** Each of `options` is `{ value, label }`. */
export default function SelectField({ label, hint, errorText, options, value, onChange }) {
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
        <SelectDialog
          title={label}
          options={options}
          selectedOption={selectedOption}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
