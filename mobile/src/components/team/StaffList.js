import { useNavigation } from "@react-navigation/native";
import SearchIcon from "lucide-react-native/icons/search";
import UserIcon from "lucide-react-native/icons/user";
import { useStaff } from "../../hooks/queries/staff.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import SearchField from "../fields/SearchField.js";
import ListRow from "../lists/ListRow.js";
import RecordList from "../lists/RecordList.js";
import StatusPill from "../ui/StatusPill.js";

export default function StaffList() {
  const { t } = useLocale();
  const { joinParts } = useFormatters();
  const navigation = useNavigation();
  const query = useStaff();
  const search = useRecordSearch(query.data, ({ name, standName }) => `${name} ${standName ?? ""}`);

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

  return (
    <RecordList
      query={{ ...query, data: search.matches }}
      header={search.isSearchable && <SearchField {...search.fieldProps} />}
      emptyProps={{ icon: SearchIcon, title: t("common.noNameMatch") }}
      renderRecord={renderStaffMember}
    />
  );
}
