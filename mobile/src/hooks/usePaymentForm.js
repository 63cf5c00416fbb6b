import { zodResolver } from "@hookform/resolvers/zod";
import { paymentSchema } from "@naqra/domain/schemas/operation";
import { useForm, useWatch } from "react-hook-form";
import { useKeyboardDismissal } from "./useKeyboardDismissal.js";

/** Holds a payment's method and slip reference. `submitForm` calls `onSubmit({ method, slipRef })`. */
export function usePaymentForm(onSubmit) {
  const dismissKeyboard = useKeyboardDismissal();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: { method: "cash", slipRef: "" },
  });
  const hasSlip = useWatch({ control, name: "method" }) !== "cash";
  const submitForm = handleSubmit(({ method, slipRef }) => {
    dismissKeyboard();
    onSubmit({ method, slipRef: method === "cash" ? undefined : slipRef });
  });
  return { control, hasSlip, submitForm };
}
