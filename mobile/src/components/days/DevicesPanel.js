import CollapsiblePanel from "../lists/CollapsiblePanel.js";
import DeviceRow, { useDeviceSearchText } from "../team/DeviceRow.js";

export default function DevicesPanel({ title, devices }) {
  const getSearchText = useDeviceSearchText();
  return (
    <CollapsiblePanel
      title={title}
      records={devices}
      getSearchText={getSearchText}
      renderRecord={(device) => <DeviceRow key={device.id} device={device} />}
    />
  );
}
