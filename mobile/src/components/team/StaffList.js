import { useNavigation } from "@react-navigation/native";
import UserIcon from "lucide-react-native/icons/user";
import { useStaff } from "../../hooks/queries/staff.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../ui/ListRow.js";
import RecordList from "../ui/RecordList.js";
import StatusPill from "../ui/StatusPill.js";

export default function StaffList() {
  const { t } = useLocale();
  const { joinParts } = useFormatters();
  const navigation = useNavigation();
  const query = useStaff();

  function renderStaffMember(staffMember) {
    const { name, role, standName, active } = staffMember;
    return (
      <ListRow
        icon={UserIcon}
        tone={active ? "primary" : "neutral"}
        title={name}
        subtitle={joinParts(t(`staffRoles.${role}`), role === "seller" && standName)}
        badge={!active && <StatusPill tone="danger" label={t("staff.disabled")} />}
        onPress={() => navigation.navigate("StaffDetail", { staffMember })}
      />
    );
  }

  return <RecordList query={query} renderRecord={renderStaffMember} />;
}
