import { MAX_SLIP_REF_LENGTH } from "@naqra/domain/limits";
import { useLocale } from "../../hooks/useLocale.js";
import FormField from "../ui/FormField.js";

/** `control` comes from `usePaymentForm`. */
export default function SlipField({ control, isDisabled }) {
  const { t } = useLocale();
  return (
    <FormField
      control={control}
      name="slipRef"
      label={t("payment.slipRef")}
      errorText={t("validation.slipRef")}
      maxLength={MAX_SLIP_REF_LENGTH}
      isLtr
      hasFallbackKeys
      editable={!isDisabled}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
