import { digitTextSchema } from "@naqra/domain/schemas/fields";
import { MAX_ALIAS_LENGTH, VENUE_TYPES, venueSettingsSchema } from "@naqra/domain/schemas/venue";
import { useWatch } from "react-hook-form";
import AmountField from "../../components/fields/AmountField.js";
import FieldLayout from "../../components/fields/FieldLayout.js";
import FormField from "../../components/fields/FormField.js";
import NameField from "../../components/fields/NameField.js";
import SelectField from "../../components/fields/SelectField.js";
import SwitchRow from "../../components/fields/SwitchRow.js";
import SettingGroup from "../../components/settings/SettingGroup.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import CommissionField from "../../components/stands/CommissionField.js";
import OutdatedPhonesNotice from "../../components/team/OutdatedPhonesNotice.js";
import PillButton from "../../components/ui/PillButton.js";
import SegmentedControl from "../../components/ui/SegmentedControl.js";
import { useVenueUpdate } from "../../hooks/queries/venue.js";
import { useEditForm } from "../../hooks/useEditForm.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import { commissionTextSchema, formatPercent } from "../../utils/percent.js";

const formSchema = venueSettingsSchema.omit({ termsAr: true, termsEn: true }).extend({
  validityDays: digitTextSchema.transform(Number).pipe(venueSettingsSchema.shape.validityDays),
  defaultCommissionBasisPoints: commissionTextSchema,
});

const SETTINGS_ADDED_IN_1_1 = [
  "tipsAllowed",
  "cardDepositMinor",
  "offlineAllowanceMinor",
  "bankTransferAlias",
];

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, "0")}:00`,
}));

export default function VenueSettingsScreen() {
  const { t } = useLocale();
  const venue = useVenue();
  const { form, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: {
      // A profile stored by release 1.0 lacks these fields until the next sync.
      cardDepositMinor: 0,
      offlineAllowanceMinor: 0,
      tipsAllowed: false,
      ...venue,
      validityDays: String(venue.validityDays),
      defaultCommissionBasisPoints: formatPercent(venue.defaultCommissionBasisPoints ?? 0),
      contactPhone: venue.contactPhone ?? "",
      bankTransferAlias: venue.bankTransferAlias ?? "",
    },
    action: useVenueUpdate(),
  });
  const { control, setValue, formState } = form;
  const values = useWatch({ control });

  function getSetter(name) {
    return (value) => setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function getTextProps(name) {
    return { label: t(`settingNames.${name}`), hint: t(`venueSettings.hints.${name}`) };
  }

  function renderSwitch(name) {
    const { label, hint } = getTextProps(name);
    return (
      <SwitchRow title={label} subtitle={hint} value={values[name]} onChange={getSetter(name)} />
    );
  }

  function renderTextField(name, inputProps) {
    return <FormField control={control} name={name} {...getTextProps(name)} {...inputProps} />;
  }

  function renderAmountField(name) {
    return (
      <AmountField
        {...getTextProps(name)}
        errorText={formState.errors[name] && t("validation.amount")}
        amountMinor={values[name]}
        onChange={getSetter(name)}
      />
    );
  }

  const footer = (
    <>
      {SETTINGS_ADDED_IN_1_1.some((name) => values[name]) && (
        <OutdatedPhonesNotice featureVersion="1.1.0" />
      )}
      <PillButton {...saveButtonProps} />
    </>
  );

  return (
    <ScreenLayout title={t("venueSettings.title")} footer={footer}>
      <SettingGroup title={t("venueSettings.groups.venue")}>
        <NameField control={control} {...getTextProps("name")} />
        <FieldLayout {...getTextProps("type")}>
          <SegmentedControl
            label={t("settingNames.type")}
            options={VENUE_TYPES.map((value) => ({ value, label: t(`venueTypes.${value}`) }))}
            value={values.type}
            onChange={getSetter("type")}
          />
        </FieldLayout>
        {renderTextField("contactPhone", {
          errorText: t("venueSettings.invalidPhone"),
          inputMode: "tel",
        })}
        {renderSwitch("festiveTheme")}
      </SettingGroup>
      <SettingGroup title={t("venueSettings.groups.cards")}>
        {renderTextField("validityDays", {
          errorText: t("validation.validityDays"),
          inputMode: "numeric",
          maxLength: 4,
        })}
        {renderAmountField("maxBalanceMinor")}
        {renderAmountField("cardDepositMinor")}
      </SettingGroup>
      <SettingGroup title={t("venueSettings.groups.entrance")}>
        {renderSwitch("refundsAllowed")}
        {renderTextField("bankTransferAlias", {
          maxLength: MAX_ALIAS_LENGTH,
          isLtr: true,
          autoCapitalize: "characters",
          autoCorrect: false,
        })}
      </SettingGroup>
      <SettingGroup title={t("venueSettings.groups.stands")}>
        {renderSwitch("tipsAllowed")}
        {values.type === "night" && renderSwitch("splitPaymentAllowed")}
        {renderAmountField("offlineAllowanceMinor")}
      </SettingGroup>
      <SettingGroup title={t("venueSettings.groups.closing")}>
        <SelectField
          {...getTextProps("dayStartHour")}
          options={HOUR_OPTIONS}
          value={values.dayStartHour}
          onChange={getSetter("dayStartHour")}
        />
        <CommissionField
          control={control}
          name="defaultCommissionBasisPoints"
          hint={t("venueSettings.hints.defaultCommissionBasisPoints")}
        />
      </SettingGroup>
    </ScreenLayout>
  );
}
