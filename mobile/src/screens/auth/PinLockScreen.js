import LanguagesIcon from "lucide-react-native/icons/languages";
import UserIcon from "lucide-react-native/icons/user";
import UsersIcon from "lucide-react-native/icons/users";
import { useState } from "react";
import PinEntry from "../../components/auth/PinEntry.js";
import ListRow from "../../components/lists/ListRow.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ListPlaceholder from "../../components/skeletons/ListPlaceholder.js";
import ButtonRow from "../../components/ui/ButtonRow.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import IconButton from "../../components/ui/IconButton.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { useSyncRequest } from "../../hooks/queries/account.js";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useLanguageToggle } from "../../hooks/useLanguageToggle.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";

export default function PinLockScreen({ navigation }) {
  const { t } = useLocale();
  const { formatDeviceNumber, joinParts } = useFormatters();
  const role = useDeviceRole();
  const profile = useQueueStatus((status) => status.profile);
  const isOffline = useQueueStatus((status) => status.isOffline);
  const isStorageFull = useQueueStatus((status) => status.isStorageFull);
  const toggleLanguage = useLanguageToggle();
  const requestSync = useSyncRequest();
  const [selectedStaffId, setSelectedStaffId] = useState(null);
  const staff = profile?.staff ?? [];
  const staffMember =
    staff.length === 1 ? staff[0] : staff.find(({ id }) => id === selectedStaffId);
  const showStaffList =
    staffMember && staff.length > 1 ? () => setSelectedStaffId(null) : undefined;
  useHardwareBack(showStaffList);

  function renderContent() {
    if (staffMember) return <PinEntry key={staffMember.id} staffMember={staffMember} />;
    if (!profile && !isOffline) return <ListPlaceholder />;
    if (staff.length === 0) {
      const errorText = isStorageFull ? t("errors.storage_failed") : t("errors.no_connection");
      return (
        <EmptyNotice
          icon={UsersIcon}
          title={profile ? t("pin.noStaff") : t("common.loadFailed")}
          message={profile ? t("pin.noStaffHint") : errorText}
          actionLabel={t("common.retry")}
          onAction={requestSync}
        />
      );
    }
    return (
      <Panel title={t("pin.choosePerson")} hasRows>
        {staff.map(({ id, name }) => (
          <ListRow key={id} icon={UserIcon} title={name} onPress={() => setSelectedStaffId(id)} />
        ))}
      </Panel>
    );
  }

  return (
    <ScreenLayout
      hasNameTitle
      title={role === "stand" && profile ? profile.stand.name : t(`deviceRoles.${role}`)}
      subtitle={
        profile && joinParts(formatDeviceNumber(profile.device?.number), profile.venue.name)
      }
      onBack={showStaffList}
      headerEnd={
        <IconButton
          isOutlined
          icon={LanguagesIcon}
          label={t("common.otherLanguage")}
          onPress={toggleLanguage}
        />
      }
      footer={
        <ButtonRow>
          {role === "manager" && staffMember && (
            <PillButton
              variant="outline"
              label={t("pin.forgot")}
              onPress={() => navigation.navigate("ResetPin", { staffMember })}
            />
          )}
          <PillButton
            variant="outline"
            label={t("settings.signOut")}
            onPress={() => navigation.navigate("SignOut")}
          />
        </ButtonRow>
      }
    >
      {renderContent()}
    </ScreenLayout>
  );
}
