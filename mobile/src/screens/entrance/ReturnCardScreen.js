import { APPROVED, evaluateCardStatus } from "@naqra/domain/cardChecks";
import { getDefaultRefundMethod } from "@naqra/domain/refundMethod";
import CardNameBadge from "../../components/cards/CardNameBadge.js";
import PaymentMethodControl from "../../components/entrance/PaymentMethodControl.js";
import ReturnSummary from "../../components/entrance/ReturnSummary.js";
import SlipField from "../../components/entrance/SlipField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { useCardChange } from "../../hooks/queries/cardChanges.js";
import { useCardLookup } from "../../hooks/queries/cards.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useCanRefund } from "../../hooks/useCanRefund.js";
import { useEntrance } from "../../hooks/useEntrance.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePaymentForm } from "../../hooks/usePaymentForm.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useToast } from "../../hooks/useToast.js";
import { useVenue } from "../../hooks/useVenue.js";
import { getReturnAmounts } from "../../utils/returnAmounts.js";

/** Refunds what `route.params.card` can pay back, with its deposit, and makes it a spare. */
export default function ReturnCardScreen({ navigation, route }) {
  const { card: initialCard } = route.params;
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeError } = useFormatters();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const canRefund = useCanRefund();
  const showToast = useToast();
  const completeFlow = useEntrance((entrance) => entrance.completeFlow);
  const isOffline = useQueueStatus((status) => status.isOffline);
  const { runAction, isPending, input, error } = useCardChange("return");
  const lookup = useCardLookup(initialCard.uid);

  // A cached row has no id and no deposit.
  const latestCard = lookup.data?.card.id ? lookup.data.card : initialCard;
  const isConfirmed = Boolean(input) && !error;
  const card = isConfirmed ? input.card : latestCard;
  const cardOutcome = card.id === initialCard.id ? evaluateCardStatus(card) : "card_returned";
  const amounts = getReturnAmounts({ card, venue, businessDate });
  const { payoutMinor, depositMinor } = amounts;
  const outcome = payoutMinor > 0 && !canRefund ? "refund_not_permitted" : cardOutcome;

  function handleReturned(spareCard) {
    completeFlow();
    navigation.popToTop();
    if (spareCard) showToast(t("cardReturn.done"));
  }

  const paymentTotals = lookup.data?.paymentTotals;
  const defaultMethod = getDefaultRefundMethod({ paymentTotals, amountMinor: payoutMinor, venue });
  const { control, hasSlip, methodHint, submitForm } = usePaymentForm(defaultMethod, (payment) => {
    const refundFields = {
      type: "refund",
      cardUid: card.uid,
      amountMinor: payoutMinor,
      depositMinor,
    };
    runAction({ card, refundFields: { ...refundFields, ...payment } });
  });

  const confirmProps =
    payoutMinor > 0
      ? {
          label: t("payment.confirm", { amount: formatAmountWithSymbol(payoutMinor) }),
          onPress: submitForm,
        }
      : { label: t("cardReturn.confirm"), onPress: () => runAction({ card }, handleReturned) };

  return (
    <ScreenLayout
      title={t("cardReturn.title")}
      headerEnd={<CardNameBadge card={card} />}
      offlineMessage={t("cardReturn.needsConnection")}
      footer={
        <PillButton
          {...confirmProps}
          isDisabled={!isConfirmed && (isOffline || outcome !== APPROVED || lookup.isFetching)}
          isLoading={isPending}
        />
      }
    >
      {outcome !== APPROVED && <Notice tone="danger" message={describeError(outcome)} />}
      <ReturnSummary amounts={amounts} />
      {payoutMinor > 0 && methodHint && <Notice message={methodHint} />}
      {payoutMinor > 0 && <PaymentMethodControl control={control} isDisabled={isConfirmed} />}
      {payoutMinor > 0 && hasSlip && <SlipField control={control} isDisabled={isConfirmed} />}
      <Typography variant="caption" isCentered>
        {t("cardReturn.hint")}
      </Typography>
    </ScreenLayout>
  );
}
