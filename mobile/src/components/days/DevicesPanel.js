import DeviceRow from "../team/DeviceRow.js";
import CollapsiblePanel from "../ui/CollapsiblePanel.js";

export default function DevicesPanel({ title, devices }) {
  return (
    <CollapsiblePanel
      title={title}
      records={devices}
      getSearchText={({ standName, label }) => `${standName} ${label}`}
      renderRecord={(device) => <DeviceRow key={device.id} device={device} />}
    />
  );
}
