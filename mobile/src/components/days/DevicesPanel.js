import { useFormatters } from "../../hooks/useFormatters.js";
import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import DeviceRow from "../team/DeviceRow.js";

export default function DevicesPanel({ title, devices }) {
  const { formatDeviceNumber, formatStandName } = useFormatters();
  return (
    <CollapsiblePanel
      title={title}
      records={devices}
      getSearchText={({ number, standName, label, lastStaffName }) =>
        [formatDeviceNumber(number), formatStandName(standName), label, lastStaffName].join(" ")
      }
      renderRecord={(device) => <DeviceRow key={device.id} device={device} />}
    />
  );
}
