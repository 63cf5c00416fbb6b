import { useMovements } from "../../hooks/queries/movements.js";
import { useLocale } from "../../hooks/useLocale.js";
import NextPageButton from "../lists/NextPageButton.js";
import MovementsPanel from "../movements/MovementsPanel.js";
import QueryView from "../ui/QueryView.js";

/** Pages through the movements of a card and of the cards that it replaced. */
export default function CardHistory({ cardId }) {
  const { t } = useLocale();
  const query = useMovements({ cardId });
  return (
    <QueryView query={query}>
      {(movements) => (
        <>
          <MovementsPanel title={t("cards.history")} movements={movements} />
          <NextPageButton query={query} />
        </>
      )}
    </QueryView>
  );
}
