import { MAX_NAME_LENGTH } from "@naqra/domain/limits";
import { useLocale } from "../../hooks/useLocale.js";
import FormField from "./FormField.js";

export default function NameField({ name = "name", ...fieldProps }) {
  const { t } = useLocale();
  return (
    <FormField
      name={name}
      errorText={t("validation.name")}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
