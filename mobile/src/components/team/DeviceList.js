import { useNavigation } from "@react-navigation/native";
import SearchIcon from "lucide-react-native/icons/search";
import { useDevices } from "../../hooks/queries/devices.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import { useSession } from "../../hooks/useSession.js";
import SearchField from "../fields/SearchField.js";
import RecordList from "../lists/RecordList.js";
import DeviceRow, { useDeviceSearchText } from "./DeviceRow.js";

export default function DeviceList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const ownDeviceId = useSession((session) => session.binding?.deviceId);
  const query = useDevices();
  const search = useRecordSearch(query.data, useDeviceSearchText());

  function renderDevice(device) {
    return (
      <DeviceRow
        device={device}
        isOwnDevice={device.id === ownDeviceId}
        onPress={() => navigation.navigate("DeviceDetail", { deviceId: device.id })}
      />
    );
  }

  return (
    <RecordList
      query={{ ...query, data: search.matches }}
      header={search.isSearchable && <SearchField {...search.fieldProps} />}
      emptyProps={{ icon: SearchIcon, title: t("common.noNameMatch") }}
      renderRecord={renderDevice}
    />
  );
}
