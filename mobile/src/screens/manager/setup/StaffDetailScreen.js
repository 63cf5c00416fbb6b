import { nameSchema, pinSchema } from "@naqra/domain/schemas/fields";
import BanIcon from "lucide-react-native/icons/ban";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { useController } from "react-hook-form";
import { z } from "zod";
import NewPinFields from "../../../components/auth/NewPinFields.js";
import NameField from "../../../components/fields/NameField.js";
import SwitchRow from "../../../components/fields/SwitchRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import DuplicateNameNotice from "../../../components/team/DuplicateNameNotice.js";
import OutdatedPhonesNotice from "../../../components/team/OutdatedPhonesNotice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import Typography from "../../../components/ui/Typography.js";
import { useStaffUpdate } from "../../../hooks/queries/staff.js";
import { useConfirmation } from "../../../hooks/useConfirmation.js";
import { useEditForm } from "../../../hooks/useEditForm.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { createPinFormSchema, EMPTY_PIN_VALUES } from "../../../utils/createPinFormSchema.js";

// Empty PIN fields keep the current PIN.
const formSchema = createPinFormSchema({
  name: nameSchema,
  pin: pinSchema.or(z.literal("")),
  canRefund: z.boolean(),
}).transform(({ name, pin, canRefund }) => ({ name, pin: pin || undefined, canRefund }));

export default function StaffDetailScreen({ route }) {
  const { id, name, role, standName, active, canRefund } = route.params.staffMember;
  const { t } = useLocale();
  const { joinParts } = useFormatters();
  const requestConfirmation = useConfirmation();
  const staffUpdate = useStaffUpdate(id);
  const { form, saveForm, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { ...EMPTY_PIN_VALUES, name, canRefund },
    action: staffUpdate,
  });
  const { field: canRefundField } = useController({ control: form.control, name: "canRefund" });

  async function confirmDisabling() {
    const isConfirmed = await requestConfirmation({
      title: t("staff.disableTitle", { name }),
      message: t("staff.disableMessage"),
      confirmLabel: t("staff.disableConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) saveForm({ active: false });
  }

  return (
    <ScreenLayout
      title={name}
      subtitle={joinParts(t(`staffRoles.${role}`), role === "seller" && standName)}
      footer={<PillButton {...saveButtonProps} />}
    >
      <Panel>
        <NameField control={form.control} label={t("staff.name")} />
        <DuplicateNameNotice control={form.control} staffId={id} />
      </Panel>
      {role === "entrance" && (
        <Panel hasRows>
          <SwitchRow
            title={t("refundPermission.title")}
            subtitle={t("refundPermission.hint")}
            value={canRefundField.value}
            onChange={canRefundField.onChange}
          />
        </Panel>
      )}
      {canRefundField.value === false && <OutdatedPhonesNotice featureVersion="1.1.0" />}
      <Panel>
        <Typography variant="caption">{t("staff.pinHint")}</Typography>
        <NewPinFields control={form.control} />
      </Panel>
      {active ? (
        <PillButton
          variant="dangerOutline"
          icon={BanIcon}
          label={t("staff.disable")}
          isDisabled={staffUpdate.isPending}
          onPress={confirmDisabling}
        />
      ) : (
        <PillButton
          variant="tint"
          icon={CircleCheckIcon}
          label={t("staff.enable")}
          isDisabled={staffUpdate.isPending}
          onPress={() => saveForm({ active: true })}
        />
      )}
    </ScreenLayout>
  );
}
