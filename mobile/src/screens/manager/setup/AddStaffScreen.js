import { nameSchema } from "@naqra/domain/schemas/fields";
import { useController } from "react-hook-form";
import { z } from "zod";
import NewPinFields from "../../../components/auth/NewPinFields.js";
import NameField from "../../../components/fields/NameField.js";
import SelectField from "../../../components/fields/SelectField.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import DuplicateNameNotice from "../../../components/team/DuplicateNameNotice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import { useStaffCreation } from "../../../hooks/queries/staff.js";
import { useStands } from "../../../hooks/queries/stands.js";
import { useEditForm } from "../../../hooks/useEditForm.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { createPinFormSchema, EMPTY_PIN_VALUES } from "../../../utils/createPinFormSchema.js";

// The form has no default assignment, so nobody becomes a manager by omission.
const MANAGER_ASSIGNMENT = "manager";
const formSchema = createPinFormSchema({ name: nameSchema, assignment: z.string().min(1) });

export default function AddStaffScreen() {
  const { t } = useLocale();
  const standsQuery = useStands();
  const staffCreation = useStaffCreation(standsQuery.data);
  const {
    form: { control },
    saveButtonProps,
  } = useEditForm({
    schema: formSchema,
    defaultValues: { ...EMPTY_PIN_VALUES, name: "", assignment: "" },
    action: staffCreation,
  });
  const { field, fieldState } = useController({ control, name: "assignment" });

  return (
    <ScreenLayout title={t("staff.add")} footer={<PillButton {...saveButtonProps} />}>
      <QueryView query={standsQuery}>
        {(stands) => (
          <Panel>
            <NameField control={control} label={t("staff.name")} />
            <DuplicateNameNotice control={control} />
            <SelectField
              label={t("staff.assignment")}
              errorText={fieldState.invalid && t("validation.assignment")}
              options={[
                ...stands.map(({ id, name }) => ({ value: id, label: name })),
                { value: MANAGER_ASSIGNMENT, label: t("deviceRoles.manager") },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
            <NewPinFields control={control} />
          </Panel>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
