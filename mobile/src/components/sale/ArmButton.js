import NfcIcon from "lucide-react-native/icons/nfc";
import { useKeyboardDismissal } from "../../hooks/useKeyboardDismissal.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { useVenue } from "../../hooks/useVenue.js";
import { isDraftChargeable } from "../../utils/saleDraft.js";
import PillButton from "../ui/PillButton.js";

/** Arms the open sale, and calls `onArmed(armedCharge)`. */
export default function ArmButton({ isDisabled, onArmed }) {
  const { t } = useLocale();
  const { currency } = useVenue();
  const isChargeable = useSale((sale) => isDraftChargeable(sale.draft, currency));
  const armSale = useSale((sale) => sale.armSale);
  const dismissKeyboard = useKeyboardDismissal();

  function handlePress() {
    dismissKeyboard();
    const armedCharge = armSale(currency);
    if (armedCharge) onArmed(armedCharge);
  }

  return (
    <PillButton
      icon={NfcIcon}
      label={t("keypad.arm")}
      isDisabled={!isChargeable || isDisabled}
      onPress={handlePress}
    />
  );
}
