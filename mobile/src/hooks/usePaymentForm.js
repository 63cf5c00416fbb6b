import { zodResolver } from "@hookform/resolvers/zod";
import { paymentSchema } from "@naqra/domain/schemas/operation";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useKeyboardDismissal } from "./useKeyboardDismissal.js";
import { useLocale } from "./useLocale.js";

/**
 * Holds a payment's method and slip reference. `submitForm` calls `onSubmit({ method, slipRef })`.
 * The method follows `latestDefaultMethod` until the cashier selects one, types a slip reference or
 * submits. `methodHint` explains a default other than cash.
 */
export function usePaymentForm(latestDefaultMethod, onSubmit) {
  const { t } = useLocale();
  const dismissKeyboard = useKeyboardDismissal();
  const [submittedDefaultMethod, setSubmittedDefaultMethod] = useState(null);
  const defaultMethod = submittedDefaultMethod ?? latestDefaultMethod;
  const { control, getFieldState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: { method: defaultMethod, slipRef: "" },
  });

  useEffect(() => {
    const hasInput = getFieldState("method").isTouched || Boolean(getValues("slipRef"));
    if (!hasInput) setValue("method", defaultMethod);
  }, [defaultMethod, getFieldState, getValues, setValue]);

  const hasSlip = useWatch({ control, name: "method" }) !== "cash";
  const methodHint = defaultMethod === "cash" ? null : t(`payment.methodHints.${defaultMethod}`);
  const submitForm = handleSubmit(({ method, slipRef }) => {
    dismissKeyboard();
    setSubmittedDefaultMethod(defaultMethod);
    onSubmit({ method, slipRef: method === "cash" ? undefined : slipRef });
  });
  return { control, hasSlip, methodHint, submitForm };
}
