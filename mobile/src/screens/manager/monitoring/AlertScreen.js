import ListHeader from "../../../components/lists/ListHeader.js";
import RecordList from "../../../components/lists/RecordList.js";
import MovementRow from "../../../components/movements/MovementRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Amount from "../../../components/ui/Amount.js";
import Panel from "../../../components/ui/Panel.js";
import Typography from "../../../components/ui/Typography.js";
import { useMovements } from "../../../hooks/queries/movements.js";
import { useLocale } from "../../../hooks/useLocale.js";

/** Explains `route.params.alert`, and lists the movements behind it. */
export default function AlertScreen({ navigation, route }) {
  const { type, staffName, amountMinor, movementIds, movementCount } = route.params.alert;
  const { t } = useLocale();
  const query = useMovements({ ids: movementIds.join() });

  const summary = (
    <Panel>
      <Typography variant="heading" role="heading">
        {t([`alerts.types.${type}`, "alerts.alert"])}
      </Typography>
      <Amount amountMinor={amountMinor} size="headline" />
      <Typography>{t(`alerts.explanations.${type}`, { defaultValue: "" })}</Typography>
      {movementCount > movementIds.length && (
        <Typography variant="caption">
          {t("alerts.partialList", { shown: movementIds.length, total: movementCount })}
        </Typography>
      )}
    </Panel>
  );

  return (
    <ScreenLayout title={t("alerts.alert")} subtitle={staffName} hasList>
      <RecordList
        query={query}
        listHeader={<ListHeader>{summary}</ListHeader>}
        renderRecord={(movement) => (
          <MovementRow
            movement={movement}
            showsCard
            onPress={() => navigation.push("MovementDetail", { movementId: movement.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
