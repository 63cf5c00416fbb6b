import { useNavigation } from "@react-navigation/native";
import { useDevices } from "../../hooks/queries/devices.js";
import { useSession } from "../../hooks/useSession.js";
import RecordList from "../lists/RecordList.js";
import DeviceRow from "./DeviceRow.js";

export default function DeviceList() {
  const navigation = useNavigation();
  const ownDeviceId = useSession((session) => session.binding?.deviceId);
  const query = useDevices();

  function renderDevice(device) {
    return (
      <DeviceRow
        device={device}
        isOwnDevice={device.id === ownDeviceId}
        onPress={() => navigation.navigate("DeviceDetail", { deviceId: device.id })}
      />
    );
  }

  return <RecordList query={query} renderRecord={renderDevice} />;
}
