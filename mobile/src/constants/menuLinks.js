import { isSplitAllowed } from "@naqra/domain/cardChecks";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import CalendarCheckIcon from "lucide-react-native/icons/calendar-check";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import GiftIcon from "lucide-react-native/icons/gift";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import ReplaceIcon from "lucide-react-native/icons/replace";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import SettingsIcon from "lucide-react-native/icons/settings";
import StoreIcon from "lucide-react-native/icons/store";
import TagsIcon from "lucide-react-native/icons/tags";
import UsersIcon from "lucide-react-native/icons/users";

const isStandActive = (_venue, stand) => !stand.archived;

const SETTINGS_LINK = { screen: "Settings", icon: SettingsIcon, titleKey: "settings.title" };
const CHECK_CARD_LINK = {
  screen: "CheckCard",
  icon: CreditCardIcon,
  titleKey: "checkCard.title",
  isAvailable: isStandActive,
};
const END_SHIFT_LINK = { screen: "EndShift", icon: BanknoteIcon, titleKey: "shift.end" };

/** A link with `isAvailable(venue, stand)` is in the menu only while that returns true. */
export const MENU_LINKS_BY_ROLE = {
  stand: [
    CHECK_CARD_LINK,
    { screen: "StandDay", icon: ReceiptTextIcon, titleKey: "standDay.title" },
    { screen: "Statement", icon: HandCoinsIcon, titleKey: "statement.ownTitle" },
    { screen: "Prices", icon: TagsIcon, titleKey: "prices.title", isAvailable: isStandActive },
    { ...END_SHIFT_LINK, isAvailable: isSplitAllowed },
    SETTINGS_LINK,
  ],
  entrance: [
    CHECK_CARD_LINK,
    {
      screen: "FindLostCard",
      icon: ReplaceIcon,
      titleKey: "replace.title",
      needsConnection: true,
      isAvailable: isStandActive,
    },
    END_SHIFT_LINK,
    SETTINGS_LINK,
  ],
  manager: [
    { screen: "Movements", icon: ReceiptTextIcon, titleKey: "movements.title" },
    { screen: "OfflineReview", icon: ListChecksIcon, titleKey: "review.title" },
    { screen: "Drawers", icon: BanknoteIcon, titleKey: "drawers.title" },
    { screen: "Days", icon: CalendarCheckIcon, titleKey: "days.title" },
    { screen: "Cards", icon: CreditCardIcon, titleKey: "cards.title" },
    { screen: "FreeCredit", icon: GiftIcon, titleKey: "freeCredit.title" },
    { screen: "LeftoverBalances", icon: HourglassIcon, titleKey: "leftovers.title" },
    { screen: "DevicesAndStaff", icon: UsersIcon, titleKey: "team.title" },
    { screen: "PairingCodes", icon: KeyRoundIcon, titleKey: "pairing.title" },
    { screen: "Stands", icon: StoreIcon, titleKey: "stands.title" },
    { screen: "Settlement", icon: HandCoinsIcon, titleKey: "settlement.title" },
    { screen: "ActivityLog", icon: ScrollTextIcon, titleKey: "activity.title" },
    SETTINGS_LINK,
  ],
};
