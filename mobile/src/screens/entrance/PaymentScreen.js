import { zodResolver } from "@hookform/resolvers/zod";
import { parseAmount } from "@naqra/domain/amount";
import { APPROVED } from "@naqra/domain/cardChecks";
import { MAX_SLIP_REF_LENGTH } from "@naqra/domain/limits";
import { evaluateOfflineOperation, evaluateOperation } from "@naqra/domain/operations";
import { paymentSchema } from "@naqra/domain/schemas/operation";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import CardNameBadge from "../../components/cards/CardNameBadge.js";
import PaymentSummary from "../../components/entrance/PaymentSummary.js";
import PresetChips from "../../components/entrance/PresetChips.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import FormField from "../../components/ui/FormField.js";
import NumberPad from "../../components/ui/NumberPad.js";
import PillButton from "../../components/ui/PillButton.js";
import SegmentedControl from "../../components/ui/SegmentedControl.js";
import { useCardLookup } from "../../hooks/queries/cards.js";
import { useAmountInput } from "../../hooks/useAmountInput.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useKeyboardDismissal } from "../../hooks/useKeyboardDismissal.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOfflineTopupText } from "../../hooks/useOfflineTopupText.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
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
  const { formatAmountWithSymbol, describeError, currencySymbol } = useFormatters();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const offlineTopupText = useOfflineTopupText({ acceptedTermsLang });
  const dismissKeyboard = useKeyboardDismissal();
  const { submitOperation, isPending } = useOperationSubmission();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: { method: "cash", slipRef: "" },
  });
  const { field: methodField } = useController({ control, name: "method" });

  // Confirm freezes the card and the inputs, so the screen keeps showing what was submitted.
  const [confirmedCard, setConfirmedCard] = useState(null);
  const isConfirmed = confirmedCard !== null;
  const lookup = useCardLookup(initialCard.uid);
  const card = confirmedCard ?? lookup.data?.card ?? initialCard;
  const balanceText = formatAmountWithSymbol(card.balanceMinor);

  const presets =
    type === "topup"
      ? TOPUP_PRESETS[venue.currency].map((text) => ({
          label: `${text} ${currencySymbol}`,
          amountMinor: parseAmount(text, venue.currency),
        }))
      : [
          {
            label: t("payment.wholeBalance", { amount: balanceText }),
            amountMinor: card.balanceMinor,
          },
        ];
  const { amountText, amountMinor, presetIndex, pressKey, selectPreset } = useAmountInput({
    presets,
  });
  const isWholeBalanceLoading = type === "refund" && presetIndex !== null && lookup.isFetching;

  const operation = { type, cardUid: card.uid, amountMinor, acceptedTermsLang };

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
    if (outcome === "max_balance_exceeded") {
      return t("payment.maxBalance", { amount: formatAmountWithSymbol(venue.maxBalanceMinor) });
    }
    return outcome === APPROVED ? null : describeError(outcome);
  }

  const refusalText = getRefusalText();
  const submitForm = handleSubmit(({ method, slipRef }) => {
    dismissKeyboard();
    setConfirmedCard(card);
    submitOperation({
      ...operation,
      method,
      slipRef: method === "terminal" ? slipRef : undefined,
    });
  });

  const slipField = methodField.value === "terminal" && (
    <FormField
      control={control}
      name="slipRef"
      label={t("payment.slipRef")}
      errorText={t("validation.slipRef")}
      maxLength={MAX_SLIP_REF_LENGTH}
      isLtr
      hasFallbackKeys
      editable={!isConfirmed}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );

  return (
    <ScreenLayout
      title={t(`payment.titles.${type}`)}
      subtitle={t("payment.balance", { amount: balanceText })}
      headerEnd={<CardNameBadge card={card} />}
      offlineMessage={type === "topup" ? offlineTopupText : undefined}
      footer={
        <PillButton
          label={t("payment.confirm", { amount: formatAmountWithSymbol(amountMinor) })}
          isDisabled={amountMinor === 0 || Boolean(refusalText) || isWholeBalanceLoading}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <PaymentSummary
        amountMinor={amountMinor}
        amountText={amountText}
        refusalText={refusalText}
        slipField={slipField}
      />
      <PresetChips
        presets={presets}
        selectedIndex={presetIndex}
        isDisabled={isConfirmed}
        onSelect={handlePreset}
      />
      <NumberPad onKey={pressKey} isDisabled={isConfirmed} />
      <SegmentedControl
        label={t("payment.method")}
        options={[
          { value: "cash", label: t("methods.cash"), icon: BanknoteIcon },
          { value: "terminal", label: t("methods.terminal"), icon: CreditCardIcon },
        ]}
        value={methodField.value}
        isDisabled={isConfirmed}
        onChange={methodField.onChange}
      />
    </ScreenLayout>
  );
}
