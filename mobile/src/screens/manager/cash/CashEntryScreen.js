import { zodResolver } from "@hookform/resolvers/zod";
import { isSplitAllowed } from "@naqra/domain/cardChecks";
import { MAX_CASH_INTEGER_DIGITS, newCashEntrySchema } from "@naqra/domain/schemas/cash";
import { normalizeText } from "@naqra/domain/text";
import { partition } from "es-toolkit";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import AmountField from "../../../components/fields/AmountField.js";
import ReasonField from "../../../components/fields/ReasonField.js";
import SelectField from "../../../components/fields/SelectField.js";
import SwitchRow from "../../../components/fields/SwitchRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ErrorNotice from "../../../components/ui/ErrorNotice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import { useCashEntryCreation, useDrawers } from "../../../hooks/queries/cash.js";
import { useStaff } from "../../../hooks/queries/staff.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useFormGuard } from "../../../hooks/useFormGuard.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToast } from "../../../hooks/useToast.js";
import { useVenue } from "../../../hooks/useVenue.js";

const OFFICE_OWNER = "office";

const formSchema = z.object({
  owner: z.string().min(1),
  amountMinor: newCashEntrySchema.shape.amountMinor,
  reason: z
    .string()
    .transform((text) => normalizeText(text) || null)
    .pipe(newCashEntrySchema.shape.reason),
});

/** `staffId` preselects a drawer, or the office when it is null. */
export default function CashEntryScreen({ route }) {
  const { dayId, type, staffId } = route.params;
  const { t } = useLocale();
  const { formatDay, formatTime, joinParts, formatStandName } = useFormatters();
  const showToast = useToast();
  const venue = useVenue();
  const staffQuery = useStaff();
  const { day, drawers = [] } = useDrawers(dayId).data ?? {};
  const creation = useCashEntryCreation();
  const [isForEndedShift, setIsForEndedShift] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      owner: staffId === null ? OFFICE_OWNER : (staffId ?? ""),
      amountMinor: null,
      reason: "",
    },
  });
  const owner = useController({ control, name: "owner" });
  const amount = useController({ control, name: "amountMinor" });
  const leaveAfterSave = useFormGuard(formState.isDirty, creation);
  const lastCount = drawers.find((drawer) => drawer.staffId === owner.field.value)?.shifts.at(-1)
    ?.counts[0];

  const submitForm = handleSubmit(({ owner: ownerId, ...values }) => {
    const entry = {
      ...values,
      type,
      dayId,
      staffId: ownerId === OFFICE_OWNER ? null : ownerId,
      countId: isForEndedShift ? lastCount?.id : null,
    };
    creation.runAction(entry, () => {
      showToast(t("common.saved"));
      leaveAfterSave();
    });
  });

  function listOwnerOptions(staff) {
    const roles = isSplitAllowed(venue) ? ["entrance", "seller"] : ["entrance"];
    const candidates = staff.filter(
      ({ id, active, role }) => id === staffId || (active && roles.includes(role)),
    );
    const [sellers, cashiers] = partition(candidates, ({ role }) => role === "seller");
    return [
      { value: OFFICE_OWNER, label: t("drawers.office") },
      ...[...cashiers, ...sellers].map(({ id, name, standName }) => ({
        value: id,
        label: joinParts(name, formatStandName(standName)),
      })),
    ];
  }

  return (
    <ScreenLayout
      title={t(`cashEntry.actions.${type}`)}
      subtitle={day && formatDay(day.date)}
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
      <QueryView query={staffQuery}>
        {(staff) => (
          <Panel>
            <SelectField
              label={t("cashEntry.drawer")}
              errorText={owner.fieldState.invalid && t("cashEntry.chooseDrawer")}
              options={listOwnerOptions(staff)}
              value={owner.field.value}
              onChange={owner.field.onChange}
            />
            <AmountField
              label={t("cashEntry.amount")}
              hint={t(`cashEntry.hints.${type}`)}
              errorText={amount.fieldState.invalid && t("validation.amount")}
              maxIntegerDigits={MAX_CASH_INTEGER_DIGITS}
              amountMinor={amount.field.value}
              onChange={amount.field.onChange}
            />
            <ReasonField control={control} label={t("cashEntry.reason")} />
            {lastCount && (
              <SwitchRow
                title={t("cashEntry.forEndedShift", { time: formatTime(lastCount.createdAt) })}
                subtitle={t("cashEntry.forEndedShiftHint")}
                value={isForEndedShift}
                onChange={setIsForEndedShift}
              />
            )}
          </Panel>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
