import { parseAmount } from "@naqra/domain/amount";
import { APPROVED } from "@naqra/domain/cardChecks";
import { getDueDepositMinor, getRefundableBalanceMinor } from "@naqra/domain/cardFunds";
import { evaluateOfflineOperation, evaluateOperation } from "@naqra/domain/operations";
import { getDefaultRefundMethod } from "@naqra/domain/refundMethod";
import { useState } from "react";
import CardNameBadge from "../../components/cards/CardNameBadge.js";
import PaymentKeys from "../../components/entrance/PaymentKeys.js";
import PaymentMethodControl from "../../components/entrance/PaymentMethodControl.js";
import PaymentSummary from "../../components/entrance/PaymentSummary.js";
import SlipField from "../../components/entrance/SlipField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import PillButton from "../../components/ui/PillButton.js";
import { useCardLookup } from "../../hooks/queries/cards.js";
import { useAmountInput } from "../../hooks/useAmountInput.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOfflineTopupText } from "../../hooks/useOfflineTopupText.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { usePaymentForm } from "../../hooks/usePaymentForm.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useVenue } from "../../hooks/useVenue.js";

const TOPUP_PRESETS = { JOD: ["5", "10", "20", "50"], ILS: ["20", "50", "100", "200"] };

/**
 * Records a top-up or a refund, according to `route.params.type`, for `route.params.card`. A top-up
 * carries `acceptedTermsLang` when the server has not recorded the guest's acceptance.
 */
export default function PaymentScreen({ route }) {
  const { type, card: initialCard, acceptedTermsLang } = route.params;
  const { t } = useLocale();
  const { formatNumber, formatAmountWithSymbol, describeError, currencySymbol } = useFormatters();
  const isCompact = useIsCompactScreen();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const offlineTopupText = useOfflineTopupText({ acceptedTermsLang });
  const { submitOperation, isPending } = useOperationSubmission();

  // Confirm freezes the card and the inputs, so the screen keeps showing what was submitted.
  const [confirmedCard, setConfirmedCard] = useState(null);
  const isConfirmed = confirmedCard !== null;
  const lookup = useCardLookup(initialCard.uid);
  const card = confirmedCard ?? lookup.data?.card ?? initialCard;
  const depositMinor = type === "topup" ? getDueDepositMinor({ card, venue }) : 0;
  const refundableMinor = getRefundableBalanceMinor({ card, venue, businessDate });
  const wholeRefundKey = card.promoMinor > 0 ? "payment.wholeRefundable" : "payment.wholeBalance";

  const presets =
    type === "topup"
      ? TOPUP_PRESETS[venue.currency].map((text) => ({
          label: `${text} ${currencySymbol}`,
          amountMinor: parseAmount(text, venue.currency),
        }))
      : [
          {
            label: t(wholeRefundKey, { amount: formatAmountWithSymbol(refundableMinor) }),
            amountMinor: refundableMinor,
          },
        ];
  const { amountText, amountMinor, presetIndex, pressKey, selectPreset } = useAmountInput({
    presets,
  });
  const isWholeBalanceLoading = type === "refund" && presetIndex !== null && lookup.isFetching;

  const operation = {
    type,
    cardUid: card.uid,
    amountMinor,
    depositMinor: depositMinor || undefined,
    acceptedTermsLang,
  };

  function handlePreset(index) {
    selectPreset(index);
    // A stand can charge the card while this screen is open.
    if (type === "refund") lookup.refetch();
  }

  function getRefusalText() {
    if (isConfirmed) return null;
    if (type === "refund" && isOffline) return t("payment.refundNeedsConnection");
    const context = { operation, card, venue, businessDate };
    const outcome = isOffline ? evaluateOfflineOperation(context) : evaluateOperation(context);
    if (outcome === "short_balance" && depositMinor > 0) {
      const deposit = formatAmountWithSymbol(depositMinor);
      return amountMinor === 0 ? null : t("payment.belowDeposit", { deposit });
    }
    if (outcome === "short_balance" && card.promoMinor > 0) return t("payment.promoNotRefundable");
    if (outcome === "max_balance_exceeded") {
      return t("payment.maxBalance", { amount: formatAmountWithSymbol(venue.maxBalanceMinor) });
    }
    return outcome === APPROVED ? null : describeError(outcome);
  }

  const refusalText = getRefusalText();
  // On a compact screen, the currency symbols do not fit beside the slip field.
  const formatDetailAmount = isCompact ? formatNumber : formatAmountWithSymbol;
  const depositText = t("payment.depositDetail", {
    deposit: formatDetailAmount(depositMinor),
    amount: formatDetailAmount(Math.max(amountMinor - depositMinor, 0)),
  });
  const defaultRefundMethod = getDefaultRefundMethod({
    paymentTotals: lookup.data?.paymentTotals,
    amountMinor: Math.min(amountMinor, refundableMinor),
    venue,
  });
  const defaultMethod = type === "refund" ? defaultRefundMethod : "cash";
  const { control, hasSlip, methodHint, submitForm } = usePaymentForm(defaultMethod, (payment) => {
    setConfirmedCard(card);
    submitOperation({ ...operation, ...payment });
  });

  return (
    <ScreenLayout
      title={t(`payment.titles.${type}`)}
      subtitle={t("payment.balance", { amount: formatAmountWithSymbol(card.balanceMinor) })}
      headerEnd={<CardNameBadge card={card} />}
      offlineMessage={type === "topup" ? offlineTopupText : undefined}
      footer={
        <>
          <PaymentMethodControl
            control={control}
            topupMinor={type === "topup" ? amountMinor : null}
            isDisabled={isConfirmed}
          />
          <PillButton
            label={t("payment.confirm", { amount: formatAmountWithSymbol(amountMinor) })}
            isDisabled={amountMinor === 0 || Boolean(refusalText) || isWholeBalanceLoading}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <PaymentSummary
        amountMinor={amountMinor}
        amountText={amountText}
        refusalText={refusalText}
        detailText={depositMinor > 0 ? depositText : methodHint}
        guestText={type === "topup" && isOffline ? t("payment.guestNote") : null}
        slipField={hasSlip && <SlipField control={control} isDisabled={isConfirmed} />}
      />
      <PaymentKeys
        presets={presets}
        presetIndex={presetIndex}
        isDisabled={isConfirmed}
        onPreset={handlePreset}
        onKey={pressKey}
      />
    </ScreenLayout>
  );
}
