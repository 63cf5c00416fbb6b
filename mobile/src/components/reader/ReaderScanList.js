import BluetoothIcon from "lucide-react-native/icons/bluetooth";
import NfcIcon from "lucide-react-native/icons/nfc";
import { ActivityIndicator } from "react-native";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReaderScan } from "../../hooks/useReaderScan.js";
import { useReaderState } from "../../hooks/useReaderState.js";
import { useTheme } from "../../hooks/useTheme.js";
import ListRow from "../lists/ListRow.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";

export default function ReaderScanList({ onSelect, onUsePhoneNfc }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { cardReader } = useAdapters();
  const { nfcStatus } = useReaderState();
  const { readers, errorCode, restartScan } = useReaderScan();

  if (errorCode) {
    return (
      <>
        <Notice tone="warning" message={t(`reader.scanErrors.${errorCode}`)} />
        {errorCode === "bluetooth_denied" && (
          <PillButton
            variant="outline"
            label={t("reader.openSettings")}
            onPress={cardReader.openAppSettings}
          />
        )}
        {errorCode !== "bluetooth_unsupported" && (
          <PillButton variant="outline" label={t("reader.searchAgain")} onPress={restartScan} />
        )}
        {nfcStatus === "off" && (
          <PillButton
            variant="tint"
            icon={NfcIcon}
            label={t("reader.enableNfc")}
            onPress={cardReader.openNfcSettings}
          />
        )}
        {nfcStatus === "ready" && (
          <PillButton
            variant="tint"
            icon={NfcIcon}
            label={t("reader.usePhoneNfc")}
            onPress={onUsePhoneNfc}
          />
        )}
      </>
    );
  }
  return (
    <Panel hasRows>
      <ListRow
        title={t("reader.scanning")}
        subtitle={t("reader.scanningHint")}
        endElement={<ActivityIndicator color={colors.accent} />}
      />
      {readers.map((reader) => (
        <ListRow
          key={reader.id}
          icon={BluetoothIcon}
          title={reader.name || t("reader.title")}
          onPress={() => onSelect(reader)}
        />
      ))}
    </Panel>
  );
}
