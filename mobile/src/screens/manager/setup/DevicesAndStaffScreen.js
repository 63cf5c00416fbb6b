import KeyRoundIcon from "lucide-react-native/icons/key-round";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import TabbedLists from "../../../components/lists/TabbedLists.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import DeviceList from "../../../components/team/DeviceList.js";
import StaffList from "../../../components/team/StaffList.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function DevicesAndStaffScreen({ navigation }) {
  const { t } = useLocale();
  const [tab, setTab] = useState("devices");
  const tabs = [
    { value: "devices", label: t("team.devices"), content: <DeviceList /> },
    { value: "staff", label: t("team.staff"), content: <StaffList /> },
  ];
  const footer =
    tab === "staff" ? (
      <PillButton
        icon={UserPlusIcon}
        label={t("staff.add")}
        onPress={() => navigation.navigate("AddStaff")}
      />
    ) : (
      <PillButton
        icon={KeyRoundIcon}
        label={t("pairing.new")}
        onPress={() => navigation.navigate("NewPairingCode")}
      />
    );

  return (
    <ScreenLayout title={t("team.title")} hasList footer={footer}>
      <TabbedLists label={t("team.title")} tabs={tabs} value={tab} onChange={setTab} />
    </ScreenLayout>
  );
}
