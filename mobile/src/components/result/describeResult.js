import { isSplitAllowed } from "@naqra/domain/cardChecks";
import { TOPUP_COVERED_CODES } from "@naqra/domain/offlineAllowance";
import {
  getCardTotalMinor,
  getMissingMinor,
  getPaymentTotalMinor,
  getSaleTotalMinor,
} from "@naqra/domain/saleItems";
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

function listTipRows({ tipMinor }, t) {
  return tipMinor > 0 ? [{ label: t("tip.included"), amountMinor: tipMinor }] : [];
}

function describeCharge({ operation, card, isOffline }, { t, balanceRow }) {
  const commonFields = { tone: "success", feedbackKind: "success", title: t("result.charged") };
  if (!operation.cashPart) {
    return {
      ...commonFields,
      icon: CheckIcon,
      amountMinor: getPaymentTotalMinor(operation),
      amountRows: [...listTipRows(operation, t), balanceRow],
      nextStep: t("result.handOver"),
      warning: isOffline && card.balanceMinor < 0 ? t("result.topupNotIncluded") : undefined,
      isPlainCharge: true,
    };
  }
  return {
    ...commonFields,
    icon: BanknoteIcon,
    amountLabel: t("result.collectCash"),
    amountMinor: operation.cashPart.amountMinor,
    amountRows: [{ label: t("result.fromCard"), amountMinor: operation.amountMinor }, balanceRow],
    nextStep: t("result.collectThenHandOver"),
  };
}

function describeCompensation({ target, card }, context) {
  const { t, balanceRow } = context;
  const movement = { ...target, cashPartMinor: target.cashPart?.amountMinor ?? 0 };
  const cardPartRow = { label: t("result.returnedToCard"), amountMinor: target.amountMinor };
  return {
    tone: "neutral",
    feedbackKind: "warning",
    icon: Undo2Icon,
    title: target.type === "charge" ? t("result.undone") : t("result.topupUndone"),
    amountLabel: target.cashPart ? t("result.cashToReturn") : undefined,
    amountMinor: target.cashPart?.amountMinor ?? getPaymentTotalMinor(target),
    amountRows: [
      ...listTipRows(target, t),
      target.cashPart && cardPartRow,
      card && balanceRow,
    ].filter(Boolean),
    nextStep: describeCashReturn(movement, context) ?? t("result.backOnCard"),
  };
}

function describeShortBalanceActions({ operation, card }, { t, venue }) {
  if (card.balanceMinor >= getSaleTotalMinor(operation)) {
    const isCausedByPromo = card.balanceMinor >= getPaymentTotalMinor(operation);
    return {
      nextStep: isCausedByPromo ? t("tip.notFromFreeCredit") : t("tip.notCovered"),
      canRemoveTip: true,
    };
  }
  const canSplit = isSplitAllowed(venue) && card.balanceMinor > 0;
  return {
    nextStep: canSplit ? t("result.splitOrTopUp") : t("result.sendToTopUp"),
    warning: canSplit && operation.tipMinor > 0 ? t("tip.notOnSplit") : undefined,
    canSplit,
  };
}

function describeShortBalance(result, context) {
  const { operation, card, isOffline } = result;
  const { t } = context;
  return {
    tone: "warning",
    feedbackKind: "warning",
    icon: TriangleAlertIcon,
    title: t("result.shortBalance"),
    amountLabel: isOffline ? t("card.lastKnownBalance") : t("result.onCard"),
    amountMinor: card.balanceMinor,
    amountRows: [
      { label: t("result.toPay"), amountMinor: getPaymentTotalMinor(operation) },
      { label: t("result.missing"), amountMinor: getMissingMinor(result) },
    ],
    ...describeShortBalanceActions(result, context),
    canChangeOrder: true,
  };
}

/** Says what to do with the guest's money after a refusal at the entrance. */
function getRefusalWarning({ operation: { type }, errorCode }, t) {
  if (type === "topup" && errorCode !== "duplicate_slip") return t("result.returnPayment");
  const isCorrectable =
    type === "topup_void" && ["short_balance", "undo_expired"].includes(errorCode);
  return isCorrectable ? t("correction.askManager") : undefined;
}

function describeRefusal({ operation, target, errorCode }, { t, describeError }) {
  const hasSpecificTitle = operation.type === "charge" && errorCode in REFUSAL_ICONS;
  const failureText = t(`result.failures.${operation.type}`);
  return {
    tone: "danger",
    feedbackKind: "error",
    icon: REFUSAL_ICONS[errorCode] ?? CircleAlertIcon,
    title: hasSpecificTitle ? t(`result.refusals.${errorCode}.word`) : failureText,
    amountLabel: hasSpecificTitle ? failureText : undefined,
    amountMinor: getPaymentTotalMinor(target ?? operation),
    amountRows: [],
    nextStep: hasSpecificTitle
      ? t(`result.refusals.${errorCode}.nextStep`)
      : describeError(errorCode),
    canRemoveTip: errorCode === "tips_not_allowed",
    warning: getRefusalWarning({ operation, errorCode }, t),
  };
}

function describeFailure(result, context) {
  const { operation, errorCode } = result;
  if (errorCode !== "short_balance" || operation.type !== "charge") {
    return describeRefusal(result, context);
  }
  // A replayed refusal carries the current card, which may have been topped up since.
  return getMissingMinor(result) > 0
    ? describeShortBalance(result, context)
    : describeRefusal({ ...result, errorCode: "balance_changed" }, context);
}

/** Returns the fields that differ when the device refused without the server. */
function describeOfflineRefusal(result, { t, isQueueEmpty, formatAmountWithSymbol }) {
  const { operation, errorCode, isWithinAllowance, isCancelQueued } = result;
  const fields = { canUseAllowance: isWithinAllowance };
  if (operation.type === "charge" && TOPUP_COVERED_CODES.includes(errorCode)) {
    fields.nextStep = t("result.topupNotArrived");
  }
  if (isCancelQueued && !isQueueEmpty && operation.type !== "topup") {
    const amount = formatAmountWithSymbol(getCardTotalMinor(operation));
    fields.warning = t("result.amountHeld", { amount });
  }
  return fields;
}

/** Returns what the Result screen shows when another card is tapped on a successful charge. */
export function describeUnarmedTap(t) {
  return {
    tone: "danger",
    icon: CircleXIcon,
    title: t("result.failures.charge"),
    amountRows: [],
    nextStep: t("result.unarmedTap.nextStep"),
  };
}

/** Returns what the Result screen shows for a result of `offlineClient.submitOperation`. */
export function describeResult(result, { t, ...otherContext }) {
  const { target, errorCode, card, isOffline } = result;
  const balanceRow = {
    label: isOffline ? t("card.lastKnownBalance") : t("result.balanceLeft"),
    amountMinor: card?.balanceMinor,
  };
  const context = { ...otherContext, t, balanceRow };

  if (errorCode) {
    const description = describeFailure(result, context);
    return isOffline ? { ...description, ...describeOfflineRefusal(result, context) } : description;
  }
  return target ? describeCompensation(result, context) : describeCharge(result, context);
}
