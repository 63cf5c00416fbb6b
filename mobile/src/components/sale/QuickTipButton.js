import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { useVenue } from "../../hooks/useVenue.js";
import PillButton from "../ui/PillButton.js";

/** Moves a quick sale to Armed, where the guest selects a tip. */
export default function QuickTipButton({ isDisabled }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { currency } = useVenue();
  const armSale = useSale((sale) => sale.armSale);
  const takeArmedCharge = useSale((sale) => sale.takeArmedCharge);

  function openArmedScreen() {
    // A card that was read just before this press is already paying.
    if (!takeArmedCharge()) return;
    navigation.navigate("Armed", { charge: armSale(currency), isAwaitingTip: true });
  }

  return (
    <PillButton
      variant="outline"
      label={t("movementTypes.tip")}
      isDisabled={isDisabled}
      onPress={openArmedScreen}
    />
  );
}
