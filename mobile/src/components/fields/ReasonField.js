import { MAX_REASON_LENGTH } from "@naqra/domain/limits";
import { useLocale } from "../../hooks/useLocale.js";
import FormField from "./FormField.js";

export default function ReasonField(fieldProps) {
  const { t } = useLocale();
  return (
    <FormField
      name="reason"
      label={t("movement.reason")}
      errorText={t("validation.reason")}
      maxLength={MAX_REASON_LENGTH}
      {...fieldProps}
    />
  );
}
