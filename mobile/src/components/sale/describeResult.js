import { isSplitAllowed } from "@naqra/domain/cardChecks";
import ArrowLeftRightIcon from "lucide-react-native/icons/arrow-left-right";
import BanIcon from "lucide-react-native/icons/ban";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import CheckIcon from "lucide-react-native/icons/check";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import HardDriveIcon from "lucide-react-native/icons/hard-drive";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { getChargeTotalMinor } from "../../utils/chargeTotal.js";
import { describeCashReturn } from "../../utils/describeCashReturn.js";

const REFUSAL_ICONS = {
  unknown_card: CircleXIcon,
  card_replaced: ArrowLeftRightIcon,
  card_on_hold: CirclePauseIcon,
  card_not_activated: BanIcon,
  card_expired: CalendarXIcon,
  card_not_cached: WifiOffIcon,
  storage_failed: HardDriveIcon,
  interrupted: CircleAlertIcon,
};

function describeCharge({ operation }, { t, balanceFigure }) {
  const common = { tone: "success", vibration: "success", word: t("result.charged") };
  if (!operation.cashPart) {
    return {
      ...common,
      icon: CheckIcon,
      amountMinor: operation.amountMinor,
      figures: [balanceFigure],
      nextStep: t("result.handOver"),
    };
  }
  return {
    ...common,
    icon: BanknoteIcon,
    amountLabel: t("result.collectCash"),
    amountMinor: operation.cashPart.amountMinor,
    figures: [{ label: t("result.fromCard"), amountMinor: operation.amountMinor }, balanceFigure],
    nextStep: t("result.collectThenHandOver"),
  };
}

function describeCompensation({ target, card }, context) {
  const { t, balanceFigure } = context;
  const movement = { ...target, cashPartMinor: target.cashPart?.amountMinor ?? 0 };
  return {
    tone: "neutral",
    vibration: "warning",
    icon: Undo2Icon,
    word: target.type === "charge" ? t("result.undone") : t("result.topupUndone"),
    amountLabel: target.cashPart ? t("result.cashToReturn") : undefined,
    amountMinor: (target.cashPart ?? target).amountMinor,
    figures: card ? [balanceFigure] : [],
    nextStep: describeCashReturn(movement, context) ?? t("result.backOnCard"),
  };
}

function describeShortBalance({ operation, card, isOffline }, { t, venue }) {
  const totalMinor = getChargeTotalMinor(operation);
  const canSplit = isSplitAllowed(venue) && card.balanceMinor > 0;
  return {
    tone: "warning",
    vibration: "warning",
    icon: TriangleAlertIcon,
    word: t("result.shortBalance"),
    amountLabel: isOffline ? t("card.lastKnownBalance") : t("result.onCard"),
    amountMinor: card.balanceMinor,
    figures: [
      { label: t("result.toPay"), amountMinor: totalMinor },
      { label: t("result.missing"), amountMinor: totalMinor - card.balanceMinor },
    ],
    nextStep: canSplit ? t("result.splitOrTopUp") : t("result.sendToTopUp"),
    canSplit,
  };
}

function describeRefusal({ operation, target, errorCode }, { t, describeError }) {
  const hasOwnWord = operation.type === "charge" && errorCode in REFUSAL_ICONS;
  const failureText = t(`result.failures.${operation.type}`);
  return {
    tone: "danger",
    vibration: "error",
    icon: REFUSAL_ICONS[errorCode] ?? CircleAlertIcon,
    word: hasOwnWord ? t(`result.refusals.${errorCode}.word`) : failureText,
    amountLabel: hasOwnWord ? failureText : undefined,
    amountMinor: getChargeTotalMinor(target ?? operation),
    figures: [],
    nextStep: hasOwnWord ? t(`result.refusals.${errorCode}.nextStep`) : describeError(errorCode),
    warning: operation.type === "topup" ? t("result.returnPayment") : undefined,
  };
}

/** Returns what the Result screen shows for a result of `offlineClient.submitOperation`. */
export function describeResult(result, { t, venue, formatAmountWithSymbol, describeError }) {
  const { operation, target, errorCode, card, isOffline } = result;
  const balanceFigure = {
    label: isOffline ? t("card.lastKnownBalance") : t("result.balanceLeft"),
    amountMinor: card?.balanceMinor,
  };
  const context = { t, venue, formatAmountWithSymbol, describeError, balanceFigure };

  if (errorCode === "short_balance" && operation.type === "charge") {
    // A replayed refusal carries the current card, which may have been topped up since.
    return card.balanceMinor < getChargeTotalMinor(operation)
      ? describeShortBalance(result, context)
      : describeRefusal({ ...result, errorCode: "balance_changed" }, context);
  }
  if (errorCode) return describeRefusal(result, context);
  return target ? describeCompensation(result, context) : describeCharge(result, context);
}
