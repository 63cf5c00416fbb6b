import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_SLIP_REF_LENGTH } from "@naqra/domain/limits";
import { MAX_CASH_INTEGER_DIGITS } from "@naqra/domain/schemas/cash";
import { payoutSchema } from "@naqra/domain/schemas/standEntry";
import { PAYOUT_METHODS } from "@naqra/domain/standAccount";
import { pick } from "es-toolkit";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import AmountField from "../../../components/fields/AmountField.js";
import FormField from "../../../components/fields/FormField.js";
import SwitchRow from "../../../components/fields/SwitchRow.js";
import OwedPanel from "../../../components/settlement/OwedPanel.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import EmptyNotice from "../../../components/ui/EmptyNotice.js";
import ErrorNotice from "../../../components/ui/ErrorNotice.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import SegmentedControl from "../../../components/ui/SegmentedControl.js";
import { useStandEntryCreation } from "../../../hooks/queries/settlement.js";
import { useFormGuard } from "../../../hooks/useFormGuard.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToast } from "../../../hooks/useToast.js";
import { getErrorCode } from "../../../lib/errors.js";

const formSchema = z.object(
  pick(payoutSchema.shape, ["amountMinor", "method", "reference", "isFromDayCash"]),
);

/** `owedMinor` is never refreshed here: the server refuses the payout if that amount has changed. */
export default function PayoutScreen({ route }) {
  const { stand, owedMinor } = route.params;
  const { t } = useLocale();
  const showToast = useToast();
  const creation = useStandEntryCreation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amountMinor: owedMinor > 0 ? owedMinor : null,
      method: "cash",
      reference: "",
      isFromDayCash: false,
    },
  });
  const amount = useController({ control, name: "amountMinor" });
  const method = useController({ control, name: "method" }).field;
  const dayCash = useController({ control, name: "isFromDayCash" }).field;
  const leaveScreen = useFormGuard(formState.isDirty, creation);
  const isCash = method.value === "cash";
  const title = t("standEntry.actions.payout");

  const submitForm = handleSubmit((values) => {
    const payout = {
      ...values,
      type: "payout",
      standIds: [stand.id],
      expectedOwedMinor: owedMinor,
      isFromDayCash: isCash && values.isFromDayCash,
    };
    creation.runAction(payout, () => {
      showToast(t("standEntry.payoutSaved"));
      leaveScreen();
    });
  });

  if (getErrorCode(creation.error) === "totals_changed") {
    return (
      <ScreenLayout title={title}>
        <EmptyNotice
          icon={TriangleAlertIcon}
          title={t("standEntry.notRecorded")}
          message={t("standEntry.owedChanged")}
          actionLabel={t("standEntry.checkStatement")}
          onAction={leaveScreen}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={title}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <PillButton
            label={t("common.save")}
            isLoading={creation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <OwedPanel statement={route.params} />
      <Panel>
        <AmountField
          label={t("standEntry.amount")}
          errorText={amount.fieldState.invalid && t("validation.amount")}
          maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
          amountMinor={amount.field.value}
          onChange={amount.field.onChange}
        />
        {amount.field.value > Math.max(owedMinor, 0) && (
          <Notice tone="warning" message={t("standEntry.advance")} />
        )}
        <SegmentedControl
          label={t("standEntry.method")}
          options={PAYOUT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={method.value}
          onChange={method.onChange}
        />
        {isCash && (
          <SwitchRow
            title={t("standEntry.fromDayCash")}
            subtitle={t("standEntry.fromDayCashHint")}
            value={dayCash.value}
            onChange={dayCash.onChange}
          />
        )}
        <FormField
          control={control}
          name="reference"
          label={t("standEntry.reference")}
          maxLength={MAX_SLIP_REF_LENGTH}
        />
      </Panel>
    </ScreenLayout>
  );
}
