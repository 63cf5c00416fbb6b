import { millisecondsInHour } from "date-fns/constants";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import SearchIcon from "lucide-react-native/icons/search";
import RecordList from "../../../components/lists/RecordList.js";
import MovementRow from "../../../components/movements/MovementRow.js";
import MovementFilterChips from "../../../components/movementSearch/MovementFilterChips.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import { useMovements } from "../../../hooks/queries/movements.js";
import { useLocale } from "../../../hooks/useLocale.js";

function toQueryParams({ card, hourStartMs, ...otherFilters }) {
  return {
    ...otherFilters,
    cardId: card?.id,
    from: hourStartMs && new Date(hourStartMs).toISOString(),
    to: hourStartMs && new Date(hourStartMs + millisecondsInHour - 1).toISOString(),
  };
}

/**
 * The route params are the filters, each optional: `card` (`{ id, name }`), `amountMinor`,
 * `hourStartMs`, `dayId`, `standId`, `staffId`, `type`, `method` and `slipRef`.
 */
export default function MovementsScreen({ navigation, route: { params: filters = {} } }) {
  const { t } = useLocale();
  const query = useMovements(toQueryParams(filters));
  const noMatchProps = {
    icon: SearchIcon,
    title: t("filters.noMatch"),
    message: t("filters.noMatchHint"),
    actionLabel: t("filters.clearAll"),
    onAction: () => navigation.replaceParams({}),
  };
  const noMovementProps = {
    icon: ReceiptTextIcon,
    title: t("movements.empty"),
    message: t("movements.emptyHint"),
  };

  return (
    <ScreenLayout title={t("movements.title")} hasList>
      <RecordList
        query={query}
        listHeader={<MovementFilterChips filters={filters} />}
        emptyProps={Object.values(filters).some(Boolean) ? noMatchProps : noMovementProps}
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
