import KeyRoundIcon from "lucide-react-native/icons/key-round";
import PlusIcon from "lucide-react-native/icons/plus";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ListRow from "../../components/ui/ListRow.js";
import PillButton from "../../components/ui/PillButton.js";
import RecordList from "../../components/ui/RecordList.js";
import { usePairingCodeRevocation, usePairingCodes } from "../../hooks/queries/pairingCodes.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function PairingCodesScreen({ navigation }) {
  const { t } = useLocale();
  const { formatTime } = useFormatters();
  const requestConfirmation = useConfirmation();
  const query = usePairingCodes();
  const revocation = usePairingCodeRevocation();

  async function confirmRevocation(pairingCodeId) {
    const isConfirmed = await requestConfirmation({
      title: t("pairing.revokeTitle"),
      message: t("pairing.revokeMessage"),
      confirmLabel: t("pairing.revokeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) revocation.runAction(pairingCodeId);
  }

  function renderPairingCode({ id, role, standName, expiresAt }) {
    return (
      <ListRow
        icon={KeyRoundIcon}
        title={standName ?? t(`pairing.newTargets.${role}`)}
        subtitle={t("pairing.expires", { time: formatTime(expiresAt) })}
        endElement={
          <PillButton
            variant="dangerOutline"
            label={t("pairing.revoke")}
            isDisabled={revocation.isPending}
            onPress={() => confirmRevocation(id)}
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
          icon={PlusIcon}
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
