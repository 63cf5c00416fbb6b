import CircleXIcon from "lucide-react-native/icons/circle-x";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { getErrorCode } from "../../lib/errors.js";
import MovementsPanel from "../movements/MovementsPanel.js";
import ListPlaceholder from "../skeletons/ListPlaceholder.js";
import EmptyNotice from "../ui/EmptyNotice.js";
import Panel from "../ui/Panel.js";
import QueryView from "../ui/QueryView.js";
import Typography from "../ui/Typography.js";
import CardSummary from "./CardSummary.js";

const CARD_ERROR_CODES = ["unknown_card", "card_not_cached"];

/**
 * Shows the result of `useCardLookup`. `children` go between the balance and the movements, which a
 * `movementCount` of 0 omits.
 */
export default function CardOverview({ lookup, movementCount = 10, children }) {
  const { t } = useLocale();
  const { describeError } = useFormatters();
  const errorCode = getErrorCode(lookup.error);

  if (CARD_ERROR_CODES.includes(errorCode)) {
    return (
      <Panel>
        <EmptyNotice
          icon={CircleXIcon}
          title={t(`result.refusals.${errorCode}.word`)}
          message={describeError(errorCode)}
        />
      </Panel>
    );
  }
  return (
    <QueryView query={lookup} skeleton={<ListPlaceholder heights={[148, 148]} />}>
      {({ card, replacementName, movements, isOffline }) => (
        <>
          <CardSummary card={card} replacementName={replacementName} isOffline={isOffline} />
          {children}
          {movementCount > 0 && (!isOffline || movements.length > 0) && (
            <MovementsPanel movements={movements.slice(0, movementCount)} />
          )}
          {isOffline && (
            <Typography variant="caption" isCentered>
              {t("card.historyNeedsConnection")}
            </Typography>
          )}
        </>
      )}
    </QueryView>
  );
}
