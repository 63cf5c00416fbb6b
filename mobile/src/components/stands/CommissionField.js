import { useLocale } from "../../hooks/useLocale.js";
import FormField from "../fields/FormField.js";

/** The form validates this field with `commissionTextSchema`. */
export default function CommissionField({ name, ...fieldProps }) {
  const { t } = useLocale();
  return (
    <FormField
      name={name}
      label={t(`settingNames.${name}`)}
      errorText={t("validation.percent")}
      inputMode="decimal"
      maxLength={6}
      {...fieldProps}
    />
  );
}
