import KeyRoundIcon from "lucide-react-native/icons/key-round";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import ListRow from "../../../components/lists/ListRow.js";
import RecordList from "../../../components/lists/RecordList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import PillButton from "../../../components/ui/PillButton.js";
import { usePairingCodeRevocation, usePairingCodes } from "../../../hooks/queries/pairingCodes.js";
import { useConfirmation } from "../../../hooks/useConfirmation.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function PairingCodesScreen({ navigation }) {
  const { t } = useLocale();
  const { formatDeviceNumber, formatStandName, formatTime, joinParts } = useFormatters();
  const requestConfirmation = useConfirmation();
  const query = usePairingCodes();
  const revocation = usePairingCodeRevocation();

  function describeCode({ role, standName, codeSuffix }) {
    const targetName = formatStandName(standName) ?? t(`pairing.newTargets.${role}`);
    return joinParts(targetName, codeSuffix && t("pairing.suffix", { suffix: codeSuffix }));
  }

  async function confirmRevocation(pairingCode) {
    const isConfirmed = await requestConfirmation({
      title: t("pairing.revokeTitle"),
      message: `${describeCode(pairingCode)}\n${t("pairing.revokeMessage")}`,
      confirmLabel: t("pairing.revokeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) revocation.runAction(pairingCode.id);
  }

  function renderUsedCode({ deviceId, deviceNumber, deviceLabel, ...pairingCode }) {
    return (
      <ListRow
        icon={SmartphoneIcon}
        tone="neutral"
        title={describeCode(pairingCode)}
        subtitle={joinParts(t("pairing.used"), formatDeviceNumber(deviceNumber), deviceLabel)}
        onPress={() => navigation.navigate("DeviceDetail", { deviceId })}
      />
    );
  }

  function renderPairingCode(pairingCode) {
    if (pairingCode.deviceId) return renderUsedCode(pairingCode);
    return (
      <ListRow
        icon={KeyRoundIcon}
        title={describeCode(pairingCode)}
        subtitle={t("pairing.expires", { time: formatTime(pairingCode.expiresAt) })}
        endElement={
          <PillButton
            variant="dangerOutline"
            label={t("pairing.revoke")}
            isDisabled={revocation.isPending}
            onPress={() => confirmRevocation(pairingCode)}
          />
        }
      />
    );
  }

  return (
    <ScreenLayout
      title={t("pairing.title")}
      subtitle={t("pairing.subtitle")}
      hasList
      footer={
        <PillButton
          icon={KeyRoundIcon}
          label={t("pairing.new")}
          onPress={() => navigation.navigate("NewPairingCode")}
        />
      }
    >
      <RecordList
        query={query}
        renderRecord={renderPairingCode}
        emptyProps={{
          icon: KeyRoundIcon,
          title: t("pairing.empty"),
          message: t("pairing.explanation"),
        }}
      />
    </ScreenLayout>
  );
}
