import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

/** A panel of fields. Panel's own `title` has the style of a field's label, so it is not used. */
export default function SettingGroup({ title, children }) {
  return (
    <Panel>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      {children}
    </Panel>
  );
}
