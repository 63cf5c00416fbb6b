import { useDeviceRevocation, useDevices } from "../../hooks/queries/devices.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSession } from "../../hooks/useSession.js";
import PillButton from "../ui/PillButton.js";
import RecordList from "../ui/RecordList.js";
import StatusPill from "../ui/StatusPill.js";
import DeviceRow from "./DeviceRow.js";

export default function DeviceList() {
  const { t } = useLocale();
  const { joinParts } = useFormatters();
  const requestConfirmation = useConfirmation();
  const ownDeviceId = useSession((session) => session.binding?.deviceId);
  const query = useDevices();
  const revocation = useDeviceRevocation();

  async function confirmRevocation({ id, label, standName }) {
    const isConfirmed = await requestConfirmation({
      title: t("team.revokeTitle", { name: joinParts(standName, label !== standName && label) }),
      message: t("team.revokeMessage"),
      confirmLabel: t("team.revokeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) revocation.runAction(id);
  }

  function renderDevice(device) {
    const endElement =
      device.id === ownDeviceId ? (
        <StatusPill label={t("team.thisDevice")} />
      ) : (
        <PillButton
          variant="dangerOutline"
          label={t("team.revoke")}
          isDisabled={revocation.isPending}
          onPress={() => confirmRevocation(device)}
        />
      );
    return <DeviceRow device={device} endElement={endElement} />;
  }

  return <RecordList query={query} renderRecord={renderDevice} />;
}
