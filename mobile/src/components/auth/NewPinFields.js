import { PIN_LENGTH } from "@naqra/domain/pin";
import { useLocale } from "../../hooks/useLocale.js";
import FormField from "../fields/FormField.js";

export default function NewPinFields({ control }) {
  const { t } = useLocale();
  const fieldProps = {
    control,
    isSecure: true,
    inputMode: "numeric",
    maxLength: PIN_LENGTH,
    autoComplete: "off",
  };
  return (
    <>
      <FormField
        {...fieldProps}
        name="pin"
        label={t("pin.newPin")}
        errorText={t("validation.pin")}
      />
      <FormField
        {...fieldProps}
        name="pinConfirmation"
        label={t("pin.repeatPin")}
        errorText={t("validation.pinConfirmation")}
      />
    </>
  );
}
