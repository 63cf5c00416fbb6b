import { zodResolver } from "@hookform/resolvers/zod";
import { nameSchema } from "@naqra/domain/schemas/fields";
import { SELLING_STAND_KINDS } from "@naqra/domain/schemas/venue";
import { useState } from "react";
import { useForm } from "react-hook-form";
import NewPinFields from "../../components/auth/NewPinFields.js";
import FieldLayout from "../../components/fields/FieldLayout.js";
import NameField from "../../components/fields/NameField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import SegmentedControl from "../../components/ui/SegmentedControl.js";
import { useNewStandPairing } from "../../hooks/queries/pairing.js";
import { useAccountBinding } from "../../hooks/queries/setup.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSetupDraft } from "../../hooks/useSetupDraft.js";
import { useVenue } from "../../hooks/useVenue.js";
import { createPinFormSchema, EMPTY_PIN_VALUES } from "../../utils/createPinFormSchema.js";

const DUPLICATE_NAME_CODES = ["duplicate_stand", "duplicate_stand_name"];

const formSchema = createPinFormSchema({ standName: nameSchema, staffName: nameSchema });

function getDefaultKind(role, venue) {
  if (role === "entrance") return "entrance";
  return venue.type === "night" ? "bar" : "stand";
}

/** Creates the first staff member of a role, and the stand too when `stand` is null. */
export default function StandSetupScreen({ route }) {
  const { role, stand, pairingCode, draft } = route.params;
  const { t } = useLocale();
  const { formatStandName } = useFormatters();
  const venue = useVenue();
  const accountBinding = useAccountBinding();
  const standPairing = useNewStandPairing(pairingCode);
  const binding = pairingCode ? standPairing : accountBinding;
  const isNewStand = role !== "manager" && !stand;
  const hasStandFields = isNewStand && role === "stand";
  const [kind, setKind] = useState(() => draft?.kind ?? getDefaultKind(role, venue));
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...EMPTY_PIN_VALUES,
      standName: hasStandFields ? "" : (stand?.name ?? t(`deviceRoles.${role}`)),
      staffName: "",
      ...draft?.values,
    },
  });
  useSetupDraft(() => ({ kind, values: getValues() }));

  // An entrance's default name is editable only when another stand has it.
  const hasNameField =
    hasStandFields ||
    formState.dirtyFields.standName ||
    DUPLICATE_NAME_CODES.includes(binding.error?.code);

  const submitForm = handleSubmit(({ standName, staffName, pin }) =>
    binding.runAction({
      role,
      label: standName,
      standId: stand?.id ?? null,
      newStand: isNewStand ? { name: standName, kind } : null,
      firstStaff: { name: staffName, pin },
    }),
  );

  return (
    <ScreenLayout
      title={t(`standSetup.titles.${role}`)}
      subtitle={formatStandName(stand?.name) ?? venue?.name}
      footer={
        <PillButton
          label={role === "stand" ? t("standSetup.startSelling") : t("standSetup.start")}
          isLoading={binding.isPending}
          onPress={submitForm}
        />
      }
    >
      <Panel>
        {hasNameField && <NameField control={control} name="standName" label={t("stands.name")} />}
        {hasStandFields && venue?.type === "night" && (
          <FieldLayout label={t("standSetup.kind")}>
            <SegmentedControl
              label={t("standSetup.kind")}
              options={SELLING_STAND_KINDS.map((value) => ({
                value,
                label: t(`standKinds.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
          </FieldLayout>
        )}
        <NameField control={control} name="staffName" label={t(`standSetup.staffNames.${role}`)} />
        <NewPinFields control={control} />
      </Panel>
    </ScreenLayout>
  );
}
