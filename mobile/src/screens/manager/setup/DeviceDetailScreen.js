import { nameSchema } from "@naqra/domain/schemas/fields";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import UnlinkIcon from "lucide-react-native/icons/unlink";
import { z } from "zod";
import NameField from "../../../components/fields/NameField.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import DeviceRow from "../../../components/team/DeviceRow.js";
import EmptyNotice from "../../../components/ui/EmptyNotice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import {
  useDeviceRevocation,
  useDevices,
  useDeviceUpdate,
} from "../../../hooks/queries/devices.js";
import { useConfirmation } from "../../../hooks/useConfirmation.js";
import { useEditForm } from "../../../hooks/useEditForm.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useSession } from "../../../hooks/useSession.js";

const formSchema = z.object({ label: nameSchema });

function DeviceForm({ device }) {
  const { t } = useLocale();
  const { formatDeviceNumber, formatStandName, joinParts } = useFormatters();
  const requestConfirmation = useConfirmation();
  const ownDeviceId = useSession((session) => session.binding?.deviceId);
  const revocation = useDeviceRevocation();
  const { form, leaveWithToast, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { label: device.label },
    action: useDeviceUpdate(device.id),
  });
  const title = formatDeviceNumber(device.number);

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t("team.revokeTitle", { name: joinParts(title, formatStandName(device.standName)) }),
      message: t("team.revokeMessage"),
      confirmLabel: t("team.revokeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.runAction(device.id, () => leaveWithToast(t("team.revoked", { name: title })));
  }

  return (
    <ScreenLayout title={title} footer={<PillButton {...saveButtonProps} />}>
      <Panel hasRows>
        <DeviceRow device={device} />
      </Panel>
      <Panel>
        <NameField
          control={form.control}
          name="label"
          label={t("team.label")}
          hint={t("team.labelHint")}
        />
      </Panel>
      {device.id !== ownDeviceId && (
        <PillButton
          variant="dangerOutline"
          icon={UnlinkIcon}
          label={t("team.revoke")}
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      )}
    </ScreenLayout>
  );
}

export default function DeviceDetailScreen({ route }) {
  const { t } = useLocale();
  const query = useDevices();
  const device = query.data?.find(({ id }) => id === route.params.deviceId);
  if (device) return <DeviceForm device={device} />;
  return (
    <ScreenLayout title={t("team.devices")}>
      <QueryView query={query}>
        {() => (
          <EmptyNotice
            icon={SmartphoneIcon}
            title={t("team.unbound")}
            message={t("team.unboundHint")}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
