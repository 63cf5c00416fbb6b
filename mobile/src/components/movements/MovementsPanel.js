import { useNavigation } from "@react-navigation/native";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useLocale } from "../../hooks/useLocale.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";
import MovementRow from "./MovementRow.js";

/** A queued movement holds its `parts`, which the server lists as movements of their own. */
function listRows({ parts = [], ...movement }) {
  const { id, occurredAt, isQueued } = movement;
  return [
    ...parts.map((part) => ({ ...part, id: `${id}/${part.type}`, occurredAt, isQueued })),
    movement,
  ];
}

/** On a manager's device, each row opens the movement's details. */
export default function MovementsPanel({ title, movements }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isManager = useDeviceRole() === "manager";
  const panelTitle = title ?? t("movements.latest");

  if (movements.length === 0) {
    return (
      <Panel title={panelTitle}>
        <Typography variant="caption">{t("movements.empty")}</Typography>
      </Panel>
    );
  }
  return (
    <Panel title={panelTitle} hasRows>
      {movements.flatMap(listRows).map((movement) => (
        <MovementRow
          key={movement.id}
          movement={movement}
          onPress={
            isManager
              ? () => navigation.push("MovementDetail", { movementId: movement.id })
              : undefined
          }
        />
      ))}
    </Panel>
  );
}
