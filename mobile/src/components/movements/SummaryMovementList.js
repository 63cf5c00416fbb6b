import { useNavigation } from "@react-navigation/native";
import { useMovements } from "../../hooks/queries/movements.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListHeader from "../lists/ListHeader.js";
import RecordList from "../lists/RecordList.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";
import MovementRow from "./MovementRow.js";

/** Explains the amount of `summary`, such as an alert, and lists the movements behind it. */
export default function SummaryMovementList({ summary, heading, explanation }) {
  const { amountMinor, movementIds, movementCount } = summary;
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useMovements({ ids: movementIds.join() });

  const header = (
    <Panel>
      <Typography variant="heading" role="heading">
        {heading}
      </Typography>
      <Amount amountMinor={amountMinor} size="headline" />
      <Typography>{explanation}</Typography>
      {movementCount > movementIds.length && (
        <Typography variant="caption">
          {t("alerts.partialList", { shown: movementIds.length, total: movementCount })}
        </Typography>
      )}
    </Panel>
  );

  return (
    <RecordList
      query={query}
      listHeader={<ListHeader>{header}</ListHeader>}
      renderRecord={(movement) => (
        <MovementRow
          movement={movement}
          showsCard
          onPress={() => navigation.push("MovementDetail", { movementId: movement.id })}
        />
      )}
    />
  );
}
