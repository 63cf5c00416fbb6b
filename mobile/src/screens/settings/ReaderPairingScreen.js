import BluetoothIcon from "lucide-react-native/icons/bluetooth";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import ListRow from "../../components/lists/ListRow.js";
import ReaderScanList from "../../components/reader/ReaderScanList.js";
import ReaderStatusPill from "../../components/reader/ReaderStatusPill.js";
import ReaderTest from "../../components/reader/ReaderTest.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { useReaderState } from "../../hooks/useReaderState.js";
import { useToast } from "../../hooks/useToast.js";

const KEYBOARD_READER = { profile: "keyboard", id: "keyboard", name: null };

export default function ReaderPairingScreen({ navigation }) {
  const { t } = useLocale();
  const showToast = useToast();
  const { cardReader } = useAdapters();
  const { nfcStatus } = useReaderState();
  const pairedReader = usePreferences((preferences) => preferences.externalReader);
  const savePreferences = usePreferences((preferences) => preferences.savePreferences);
  const [isScanning, setIsScanning] = useState(false);
  const [testedReader, setTestedReader] = useState(null);

  function endPairing() {
    setIsScanning(false);
    setTestedReader(null);
  }

  function forgetReader() {
    savePreferences({ externalReader: null });
  }

  function handlePaired() {
    endPairing();
    showToast(t("reader.paired"));
  }

  function switchToPhoneNfc() {
    forgetReader();
    navigation.goBack();
  }

  if (isScanning || testedReader) {
    return (
      <ScreenLayout
        title={t("reader.pair")}
        subtitle={testedReader?.name}
        footer={
          <PillButton variant="outline" isLarge label={t("common.cancel")} onPress={endPairing} />
        }
      >
        {testedReader ? (
          <ReaderTest reader={testedReader} onPaired={handlePaired} />
        ) : (
          <ReaderScanList onSelect={setTestedReader} onUsePhoneNfc={switchToPhoneNfc} />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout title={t("reader.title")}>
      <Panel hasRows>
        <ListRow
          icon={SmartphoneIcon}
          tone={nfcStatus === "ready" ? "primary" : "warning"}
          title={t("reader.phoneNfc")}
          subtitle={t(`reader.nfcStatuses.${nfcStatus}`)}
          onPress={nfcStatus === "off" ? cardReader.openNfcSettings : undefined}
        />
        {pairedReader && (
          <ListRow
            icon={BluetoothIcon}
            title={
              pairedReader.profile === "keyboard"
                ? t("reader.keyboard")
                : pairedReader.name || t("reader.title")
            }
            badge={<ReaderStatusPill />}
            endElement={
              <PillButton
                variant="dangerOutline"
                label={t("reader.forget")}
                onPress={forgetReader}
              />
            }
          />
        )}
      </Panel>
      <Panel title={t("reader.pair")} hasRows>
        <ListRow
          icon={BluetoothIcon}
          title={t("reader.scan")}
          subtitle={t("reader.scanHint")}
          onPress={() => setIsScanning(true)}
        />
        <ListRow
          icon={KeyboardIcon}
          title={t("reader.keyboard")}
          subtitle={t("reader.keyboardHint")}
          onPress={() => setTestedReader(KEYBOARD_READER)}
        />
      </Panel>
    </ScreenLayout>
  );
}
