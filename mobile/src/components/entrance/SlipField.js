import { MAX_SLIP_REF_LENGTH } from "@naqra/domain/limits";
import { useWatch } from "react-hook-form";
import { useLocale } from "../../hooks/useLocale.js";
import FormField from "../fields/FormField.js";

/** `control` comes from `usePaymentForm`. */
export default function SlipField({ control, isDisabled }) {
  const { t } = useLocale();
  const isTransfer = useWatch({ control, name: "method" }) === "bank_transfer";
  return (
    <FormField
      control={control}
      name="slipRef"
      label={isTransfer ? t("bankTransfer.reference") : t("payment.slipRef")}
      errorText={isTransfer ? t("bankTransfer.referenceRequired") : t("validation.slipRef")}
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
