import { nameSchema } from "@naqra/domain/schemas/fields";
import NewPinFields from "../../../components/auth/NewPinFields.js";
import NameField from "../../../components/fields/NameField.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import DuplicateNameNotice from "../../../components/team/DuplicateNameNotice.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useEntranceCreation } from "../../../hooks/queries/stands.js";
import { useEditForm } from "../../../hooks/useEditForm.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { createPinFormSchema, EMPTY_PIN_VALUES } from "../../../utils/createPinFormSchema.js";

const formSchema = createPinFormSchema({ name: nameSchema, staffName: nameSchema });

export default function AddEntranceScreen() {
  const { t } = useLocale();
  const { form, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { ...EMPTY_PIN_VALUES, name: "", staffName: "" },
    action: useEntranceCreation(),
  });

  return (
    <ScreenLayout title={t("newEntrance.title")} footer={<PillButton {...saveButtonProps} />}>
      <Panel>
        <NameField control={form.control} label={t("newEntrance.name")} />
        <NameField control={form.control} name="staffName" label={t("newEntrance.staffName")} />
        <DuplicateNameNotice control={form.control} name="staffName" />
        <NewPinFields control={form.control} />
      </Panel>
      <Notice message={t("newEntrance.hint")} />
    </ScreenLayout>
  );
}
