import { formatCardName } from "@naqra/domain/uid";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import CardStatusPill from "./CardStatusPill.js";

/** Only a manager sees the balance, so a list does not show which card is worth claiming as lost. */
export default function CardRow({ card, subtitle = card.holderName, onPress }) {
  const { t } = useLocale();
  const isManager = useDeviceRole() === "manager";
  return (
    <ListRow
      icon={CreditCardIcon}
      tone="neutral"
      title={t("card.name", { name: formatCardName(card) })}
      subtitle={subtitle}
      badge={<CardStatusPill card={card} />}
      endElement={isManager && <Amount amountMinor={card.balanceMinor} />}
      onPress={onPress}
    />
  );
}
