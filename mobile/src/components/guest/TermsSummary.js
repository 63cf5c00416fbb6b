import CalendarIcon from "lucide-react-native/icons/calendar";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import PhoneIcon from "lucide-react-native/icons/phone";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import WalletIcon from "lucide-react-native/icons/wallet";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import { isolateText } from "../../utils/language.js";
import ListRow from "../lists/ListRow.js";
import Panel from "../ui/Panel.js";

/** The terms that follow from the venue's settings, whatever its own text says. */
export default function TermsSummary() {
  const { t, language } = useLocale();
  const { formatGuestAmount } = useFormatters();
  const { name, validityDays, refundsAllowed, cardDepositMinor, contactPhone } = useVenue();
  return (
    <Panel hasRows>
      <ListRow
        icon={WalletIcon}
        title={t("terms.holder", { name })}
        subtitle={t("terms.holderHint")}
      />
      <ListRow
        icon={CalendarIcon}
        title={t("terms.validity", { count: validityDays })}
        subtitle={t("terms.validityHint")}
      />
      {cardDepositMinor > 0 && (
        <ListRow
          icon={ShieldCheckIcon}
          title={t("terms.deposit", { amount: formatGuestAmount(cardDepositMinor) })}
          subtitle={t("terms.depositHint")}
        />
      )}
      <ListRow
        icon={HandCoinsIcon}
        title={refundsAllowed ? t("terms.refunds") : t("terms.noRefunds")}
      />
      {contactPhone && (
        <ListRow
          icon={PhoneIcon}
          title={t("terms.contact", { phone: isolateText(contactPhone, language) })}
        />
      )}
    </Panel>
  );
}
