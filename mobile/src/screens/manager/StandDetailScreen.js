import { standSettingsSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import FormField from "../../components/ui/FormField.js";
import NameField from "../../components/ui/NameField.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { useStandUpdate } from "../../hooks/queries/stands.js";
import { useEditForm } from "../../hooks/useEditForm.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatPercent, parsePercent } from "../../utils/percent.js";

const formSchema = standSettingsSchema.extend({
  commissionBasisPoints: z
    .string()
    .transform(parsePercent)
    .pipe(standSettingsSchema.shape.commissionBasisPoints),
});

export default function StandDetailScreen({ route }) {
  const { id, name, kind, commissionBasisPoints } = route.params.stand;
  const { t } = useLocale();
  const { form, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { name, commissionBasisPoints: formatPercent(commissionBasisPoints) },
    action: useStandUpdate(id),
  });

  return (
    <ScreenLayout title={name} footer={<PillButton {...saveButtonProps} />}>
      <Panel>
        <NameField
          control={form.control}
          label={kind === "entrance" ? t("newEntrance.name") : t("stands.name")}
        />
        {kind !== "entrance" && (
          <FormField
            control={form.control}
            name="commissionBasisPoints"
            label={t("settingNames.commissionBasisPoints")}
            hint={t("stands.commissionHint")}
            errorText={t("validation.percent")}
            inputMode="decimal"
            maxLength={6}
          />
        )}
      </Panel>
    </ScreenLayout>
  );
}
