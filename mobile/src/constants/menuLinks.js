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

const STAND_LINKS = [
  CHECK_CARD_LINK,
  { screen: "StandDay", icon: ReceiptTextIcon, titleKey: "standDay.title" },
  { screen: "Statement", icon: HandCoinsIcon, titleKey: "statement.ownTitle" },
  { screen: "Prices", icon: TagsIcon, titleKey: "prices.title", isAvailable: isStandActive },
  { ...END_SHIFT_LINK, isAvailable: isSplitAllowed },
  SETTINGS_LINK,
];

const ENTRANCE_LINKS = [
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
];

const MANAGER_GROUPS = [
  {
    titleKey: "menu.groups.monitoring",
    links: [
      { screen: "Movements", icon: ReceiptTextIcon, titleKey: "movements.title" },
      { screen: "OfflineReview", icon: ListChecksIcon, titleKey: "review.title" },
      { screen: "ActivityLog", icon: ScrollTextIcon, titleKey: "activity.title" },
    ],
  },
  {
    titleKey: "menu.groups.accounting",
    links: [
      { screen: "Drawers", icon: BanknoteIcon, titleKey: "drawers.title" },
      { screen: "Days", icon: CalendarCheckIcon, titleKey: "days.title" },
      { screen: "Settlement", icon: HandCoinsIcon, titleKey: "settlement.title" },
    ],
  },
  {
    titleKey: "menu.groups.cards",
    links: [
      { screen: "Cards", icon: CreditCardIcon, titleKey: "cards.title" },
      { screen: "FreeCredit", icon: GiftIcon, titleKey: "freeCredit.title" },
      { screen: "LeftoverBalances", icon: HourglassIcon, titleKey: "leftovers.title" },
    ],
  },
  {
    titleKey: "menu.groups.setup",
    links: [
      { screen: "Stands", icon: StoreIcon, titleKey: "stands.title" },
      { screen: "DevicesAndStaff", icon: UsersIcon, titleKey: "team.title" },
      { screen: "PairingCodes", icon: KeyRoundIcon, titleKey: "pairing.title" },
      SETTINGS_LINK,
    ],
  },
];

/**
 * A group is `{ links }`, with an optional `titleKey`. A link with `isAvailable(venue, stand)` is
 * in the menu only while that returns true.
 */
export const MENU_GROUPS_BY_ROLE = {
  stand: [{ links: STAND_LINKS }],
  entrance: [{ links: ENTRANCE_LINKS }],
  manager: MANAGER_GROUPS,
};
