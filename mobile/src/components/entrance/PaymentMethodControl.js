import BanknoteIcon from "lucide-react-native/icons/banknote";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import SegmentedControl from "../ui/SegmentedControl.js";
import BankTransferDialog from "./BankTransferDialog.js";

/**
 * `control` comes from `usePaymentForm`. With `topupMinor`, each press on Transfer shows the venue's
 * alias.
 */
export default function PaymentMethodControl({ control, topupMinor = null, isDisabled }) {
  const { t } = useLocale();
  const { bankTransferAlias } = useVenue();
  const { field } = useController({ control, name: "method" });
  const [isAliasShown, setIsAliasShown] = useState(false);

  // Three segments leave no room for icons on a narrow screen.
  const options = bankTransferAlias
    ? [
        { value: "cash", label: t("methods.cash") },
        { value: "terminal", label: t("methods.terminal") },
        { value: "bank_transfer", label: t("bankTransfer.method") },
      ]
    : [
        { value: "cash", label: t("methods.cash"), icon: BanknoteIcon },
        { value: "terminal", label: t("methods.terminal"), icon: CreditCardIcon },
      ];

  function selectMethod(method) {
    field.onChange(method);
    // onBlur sets isTouched, so that a later default does not replace the selection.
    field.onBlur();
    setIsAliasShown(method === "bank_transfer" && topupMinor !== null);
  }

  return (
    <>
      <SegmentedControl
        label={t("payment.method")}
        options={options}
        value={field.value}
        isDisabled={isDisabled}
        onChange={selectMethod}
      />
      {isAliasShown && (
        <BankTransferDialog
          alias={bankTransferAlias}
          amountMinor={topupMinor}
          onClose={() => setIsAliasShown(false)}
        />
      )}
    </>
  );
}
