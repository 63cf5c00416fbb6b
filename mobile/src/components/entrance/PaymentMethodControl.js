import BanknoteIcon from "lucide-react-native/icons/banknote";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useController } from "react-hook-form";
import { useLocale } from "../../hooks/useLocale.js";
import SegmentedControl from "../ui/SegmentedControl.js";

/** `control` comes from `usePaymentForm`. */
export default function PaymentMethodControl({ control, isDisabled }) {
  const { t } = useLocale();
  const { field } = useController({ control, name: "method" });
  return (
    <SegmentedControl
      label={t("payment.method")}
      options={[
        { value: "cash", label: t("methods.cash"), icon: BanknoteIcon },
        { value: "terminal", label: t("methods.terminal"), icon: CreditCardIcon },
      ]}
      value={field.value}
      isDisabled={isDisabled}
      onChange={field.onChange}
    />
  );
}
