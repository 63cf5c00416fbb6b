import { zodResolver } from "@hookform/resolvers/zod";
import { parseAmount } from "@naqra/domain/amount";
import { APPROVED, evaluateCardOperation } from "@naqra/domain/cardChecks";
import { MAX_SLIP_REF_LENGTH } from "@naqra/domain/limits";
import { paymentSchema } from "@naqra/domain/schemas/operation";
import { formatCardName } from "@naqra/domain/uid";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { Fragment } from "react";
import { useController, useForm } from "react-hook-form";
import { Keyboard, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PresetChips from "../../components/sale/PresetChips.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import AmountDisplay from "../../components/ui/AmountDisplay.js";
import FieldRow from "../../components/ui/FieldRow.js";
import FormField from "../../components/ui/FormField.js";
import Notice from "../../components/ui/Notice.js";
import NumberPad from "../../components/ui/NumberPad.js";
import PillButton from "../../components/ui/PillButton.js";
import SegmentedControl from "../../components/ui/SegmentedControl.js";
import { useAmountInput } from "../../hooks/useAmountInput.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useVenue } from "../../hooks/useVenue.js";

const SHORT_SCREEN_HEIGHT = 720;
const TOPUP_PRESETS = { JOD: ["5", "10", "20", "50"], ILS: ["20", "50", "100", "200"] };

/** Records a top-up or a refund, as `route.params.type` says, for the card that was tapped. */
export default function PaymentScreen({ route }) {
  const { type, card } = route.params;
  const { t } = useLocale();
  const { formatAmountWithSymbol, joinParts, describeError, currencySymbol } = useFormatters();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const { amountText, amountMinor, pressKey, selectPreset } = useAmountInput();
  const { submitOperation, isPending } = useOperationSubmission();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: { method: "cash", slipRef: "" },
  });
  const { field: methodField } = useController({ control, name: "method" });

  const presets =
    type === "topup"
      ? TOPUP_PRESETS[venue.currency].map((text) => ({
          label: `${text} ${currencySymbol}`,
          amountMinor: parseAmount(text, venue.currency),
        }))
      : [
          {
            label: t("payment.wholeBalance", { amount: formatAmountWithSymbol(card.balanceMinor) }),
            amountMinor: card.balanceMinor,
          },
        ];

  function getRefusalText() {
    if (type === "refund" && isOffline) return t("payment.refundNeedsConnection");
    const outcome = evaluateCardOperation({
      operation: { type, amountMinor },
      card,
      venue,
      businessDate,
    });
    if (outcome === "max_balance_exceeded") {
      return t("payment.maxBalance", { amount: formatAmountWithSymbol(venue.maxBalanceMinor) });
    }
    return outcome === APPROVED ? null : describeError(outcome);
  }

  const refusalText = getRefusalText();
  const submitForm = handleSubmit(({ method, slipRef }) => {
    Keyboard.dismiss();
    submitOperation({
      type,
      cardUid: card.uid,
      amountMinor,
      method,
      slipRef: method === "terminal" ? slipRef : undefined,
    });
  });

  const isTerminal = methodField.value === "terminal";
  // A short screen has no room for another row below the keys.
  const isShortScreen = height - insets.top - insets.bottom < SHORT_SCREEN_HEIGHT;
  const hasMessage = Boolean(refusalText) || (isTerminal && Boolean(formState.errors.slipRef));
  const FooterFields = isTerminal && isShortScreen ? FieldRow : Fragment;
  const footer = (
    <>
      {refusalText && <Notice tone="danger" message={refusalText} />}
      <FooterFields>
        {isTerminal && (
          <FormField
            control={control}
            name="slipRef"
            label={t("payment.slipRef")}
            errorText={t("validation.slipRef")}
            maxLength={MAX_SLIP_REF_LENGTH}
            isLtr
            hasFallbackKeys
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
        <PillButton
          label={t("payment.confirm", { amount: formatAmountWithSymbol(amountMinor) })}
          isDisabled={amountMinor === 0 || Boolean(refusalText)}
          isLoading={isPending}
          onPress={submitForm}
        />
      </FooterFields>
    </>
  );

  return (
    <ScreenLayout
      title={t(`payment.titles.${type}`)}
      subtitle={joinParts(
        t("payment.balance", { amount: formatAmountWithSymbol(card.balanceMinor) }),
        t("card.name", { name: formatCardName(card) }),
      )}
      footer={footer}
    >
      <AmountDisplay amountMinor={amountMinor} amountText={amountText} />
      {!(isShortScreen && hasMessage) && (
        <PresetChips presets={presets} amountMinor={amountMinor} onSelect={selectPreset} />
      )}
      <NumberPad onKey={pressKey} />
      <SegmentedControl
        label={t("payment.method")}
        options={[
          { value: "cash", label: t("methods.cash"), icon: BanknoteIcon },
          { value: "terminal", label: t("methods.terminal"), icon: CreditCardIcon },
        ]}
        value={methodField.value}
        onChange={methodField.onChange}
      />
    </ScreenLayout>
  );
}
