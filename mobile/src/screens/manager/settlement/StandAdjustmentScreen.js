import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_CASH_INTEGER_DIGITS } from "@naqra/domain/schemas/cash";
import { adjustmentSchema } from "@naqra/domain/schemas/standEntry";
import StoreIcon from "lucide-react-native/icons/store";
import { useController, useForm } from "react-hook-form";
import AmountField from "../../../components/fields/AmountField.js";
import ReasonField from "../../../components/fields/ReasonField.js";
import ListRow from "../../../components/lists/ListRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ErrorNotice from "../../../components/ui/ErrorNotice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useStandEntryCreation } from "../../../hooks/queries/settlement.js";
import { useFormGuard } from "../../../hooks/useFormGuard.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToast } from "../../../hooks/useToast.js";

const formSchema = adjustmentSchema.pick({ amountMinor: true, reason: true });

/** Records an entry of `type`, "fee" or "credit", for each of `stands`. */
export default function StandAdjustmentScreen({ route }) {
  const { type, stands } = route.params;
  const { t } = useLocale();
  const showToast = useToast();
  const creation = useStandEntryCreation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amountMinor: null, reason: "" },
  });
  const amount = useController({ control, name: "amountMinor" });
  const leaveAfterSave = useFormGuard(formState.isDirty, creation);
  const hasManyStands = stands.length > 1;

  const submitForm = handleSubmit((values) =>
    creation.runAction({ ...values, type, standIds: stands.map(({ id }) => id) }, () => {
      showToast(t("common.saved"));
      leaveAfterSave();
    }),
  );

  return (
    <ScreenLayout
      title={t(`standEntry.actions.${type}`)}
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
      <Panel hasRows>
        <ListRow
          icon={StoreIcon}
          title={
            hasManyStands ? t("stands.count", { count: stands.length }) : stands[0].displayName
          }
          subtitle={t(`standEntry.hints.${type}`)}
        />
      </Panel>
      <Panel>
        <AmountField
          label={hasManyStands ? t("standEntry.amountForEach") : t("standEntry.amount")}
          errorText={amount.fieldState.invalid && t("validation.amount")}
          maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
          amountMinor={amount.field.value}
          onChange={amount.field.onChange}
        />
        <ReasonField control={control} hint={t("standEntry.reasonHint")} />
      </Panel>
    </ScreenLayout>
  );
}
