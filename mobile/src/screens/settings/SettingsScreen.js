import KeyRoundIcon from "lucide-react-native/icons/key-round";
import NfcIcon from "lucide-react-native/icons/nfc";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import StoreIcon from "lucide-react-native/icons/store";
import SignOutControl from "../../components/auth/SignOutControl.js";
import ListRow from "../../components/lists/ListRow.js";
import DevicePreferences from "../../components/settings/DevicePreferences.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import LanguageControl from "../../components/ui/LanguageControl.js";
import Panel from "../../components/ui/Panel.js";
import Typography from "../../components/ui/Typography.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLanguageToggle } from "../../hooks/useLanguageToggle.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePrivacyPolicy } from "../../hooks/usePrivacyPolicy.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useVenue } from "../../hooks/useVenue.js";

export default function SettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { appVersion } = useAdapters();
  const venue = useVenue();
  const role = useDeviceRole();
  const toggleLanguage = useLanguageToggle();
  const { formatDeviceNumber, joinParts } = useFormatters();
  const device = useQueueStatus((status) => status.profile?.device);
  const openPrivacyPolicy = usePrivacyPolicy();

  return (
    <ScreenLayout
      title={t("settings.title")}
      subtitle={joinParts(formatDeviceNumber(device?.number), venue.name)}
    >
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
      <Panel hasRows>
        {role === "manager" && (
          <ListRow
            icon={KeyRoundIcon}
            title={t("password.title")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        )}
        <ListRow
          icon={ShieldCheckIcon}
          title={t("signIn.privacyPolicy")}
          onPress={openPrivacyPolicy}
        />
      </Panel>
      <SignOutControl />
      <Typography variant="caption" isCentered>
        {t("settings.version", { version: appVersion })}
      </Typography>
    </ScreenLayout>
  );
}
