import LogOutIcon from "lucide-react-native/icons/log-out";
import NfcIcon from "lucide-react-native/icons/nfc";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import StoreIcon from "lucide-react-native/icons/store";
import DevicePreferences from "../../components/settings/DevicePreferences.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import LanguageControl from "../../components/ui/LanguageControl.js";
import ListRow from "../../components/ui/ListRow.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { useSignOut } from "../../hooks/queries/account.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useLanguageToggle } from "../../hooks/useLanguageToggle.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useVenue } from "../../hooks/useVenue.js";

export default function SettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { appVersion } = useAdapters();
  const venue = useVenue();
  const role = useDeviceRole();
  const toggleLanguage = useLanguageToggle();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const hasQueuedOperations = useQueueStatus((status) => status.queuedOperationCount > 0);
  const isOffline = useQueueStatus((status) => status.isOffline);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t("settings.signOutTitle"),
      message: t(isOffline ? "settings.signOutOfflineMessage" : "settings.signOutMessage"),
      confirmLabel: t("settings.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) signOut.runAction();
  }

  return (
    <ScreenLayout title={t("settings.title")} subtitle={venue.name}>
      <Panel title={t("settings.language")}>
        <LanguageControl onToggle={toggleLanguage} />
      </Panel>
      <Panel hasRows>
        {role === "manager" && (
          <ListRow
            icon={StoreIcon}
            title={t("venueSettings.title")}
            subtitle={t("venueSettings.hint")}
            onPress={() => navigation.navigate("VenueSettings")}
          />
        )}
        {role === "manager" && (
          <ListRow
            icon={ScrollTextIcon}
            title={t("terms.title")}
            subtitle={t("termsSettings.hint")}
            onPress={() => navigation.navigate("TermsSettings")}
          />
        )}
        <ListRow
          icon={NfcIcon}
          title={t("reader.title")}
          subtitle={t("reader.settingsHint")}
          onPress={() => navigation.navigate("ReaderPairing")}
        />
      </Panel>
      <DevicePreferences />
      {hasQueuedOperations && <Notice tone="warning" message={t("settings.signOutBlocked")} />}
      <PillButton
        variant="dangerOutline"
        icon={LogOutIcon}
        label={t("settings.signOutDevice")}
        isDisabled={hasQueuedOperations}
        isLoading={signOut.isPending}
        onPress={confirmSignOut}
      />
      <Typography variant="caption" isCentered>
        {t("settings.version", { version: appVersion })}
      </Typography>
    </ScreenLayout>
  );
}
