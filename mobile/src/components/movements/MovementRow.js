import { formatMovementAmount, getMovementType, MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import ArrowLeftRightIcon from "lucide-react-native/icons/arrow-left-right";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import EraserIcon from "lucide-react-native/icons/eraser";
import GiftIcon from "lucide-react-native/icons/gift";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import HeartIcon from "lucide-react-native/icons/heart";
import PlusIcon from "lucide-react-native/icons/plus";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import ShoppingBagIcon from "lucide-react-native/icons/shopping-bag";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import StatusPill from "../ui/StatusPill.js";

const APPEARANCE_BY_TYPE = {
  charge: { icon: ShoppingBagIcon, tone: "neutral" },
  tip: { icon: HeartIcon, tone: "neutral" },
  topup: { icon: PlusIcon, tone: "primary" },
  refund: { icon: HandCoinsIcon, tone: "info" },
  cash_part: { icon: BanknoteIcon, tone: "neutral" },
  transfer_out: { icon: ArrowLeftRightIcon, tone: "violet" },
  transfer_in: { icon: ArrowLeftRightIcon, tone: "violet" },
  deposit: { icon: ShieldCheckIcon, tone: "neutral" },
  promo_grant: { icon: GiftIcon, tone: "primary" },
  promo_revoke: { icon: GiftIcon, tone: "neutral" },
  write_off: { icon: EraserIcon, tone: "neutral" },
  debt_write_off: { icon: EraserIcon, tone: "neutral" },
};
const COMPENSATION_APPEARANCE = { icon: Undo2Icon, tone: "warning" };
const NEUTRAL_APPEARANCE = { icon: ReceiptTextIcon, tone: "neutral" };

/** A newer server can send a type that this version of the app does not know. */
function getAppearance(type) {
  const isCompensation = MOVEMENT_TYPES.includes(type) && getMovementType(type).isCompensation;
  return isCompensation
    ? COMPENSATION_APPEARANCE
    : (APPEARANCE_BY_TYPE[type] ?? NEUTRAL_APPEARANCE);
}

function getBadge(movement) {
  if (movement.isQueued) return { key: "waiting", tone: "warning" };
  if (movement.review === "pending") return { key: "pending", tone: "warning" };
  if (movement.compensationId) return { key: "compensated", tone: "neutral" };
  if (movement.isReceivedAfterClose) return { key: "late", tone: "info" };
  return null;
}

/** The sign is the effect on the card. */
export default function MovementRow({ movement, showsCard, onPress }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatTime, joinParts, describeMovementType, formatStandName } = useFormatters();
  const { currency } = useVenue();
  const role = useDeviceRole();
  const { type, method, standName, note, occurredAt, balanceChangeMinor } = movement;
  const badge = getBadge(movement);
  const methodName = (type === "topup" || type === "refund") && method && t(`methods.${method}`);
  const isCredit = balanceChangeMinor > 0;
  const amountText = formatMovementAmount(movement, currency);
  const timeLine = joinParts(
    formatTime(occurredAt),
    methodName || (role === "manager" ? formatStandName(standName) : note),
    role === "manager" && movement.slipRef,
  );
  const cardLine =
    showsCard && joinParts(t("card.name", { name: movement.cardName }), movement.staffName);

  return (
    <ListRow
      {...getAppearance(type)}
      title={describeMovementType(type)}
      subtitle={showsCard ? `${timeLine}\n${cardLine}` : timeLine}
      subtitleLineCount={showsCard ? undefined : 2}
      badge={badge && <StatusPill tone={badge.tone} label={t(`movements.badges.${badge.key}`)} />}
      endElement={<Amount text={amountText} color={isCredit ? colors.primary : colors.text} />}
      onPress={onPress}
    />
  );
}
