import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CardActions from "../../../components/cards/CardActions.js";
import CardHistory from "../../../components/cards/CardHistory.js";
import CardNamesForm from "../../../components/cards/CardNamesForm.js";
import CardOverview from "../../../components/cards/CardOverview.js";
import HoldButton from "../../../components/cards/HoldButton.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Notice from "../../../components/ui/Notice.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useCardLookup, useCardUpdate } from "../../../hooks/queries/cards.js";
import { queryKeys } from "../../../hooks/queries/queryKeys.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useRuntime } from "../../../hooks/useRuntime.js";

/** Shows the card `route.params.cardId`, or without it the current card of `route.params.uid`. */
export default function CardDetailScreen({ route, navigation }) {
  const { t } = useLocale();
  const { formatTime } = useFormatters();
  const { queryClient } = useRuntime();
  const lookup = useCardLookup(route.params.uid, route.params.cardId);
  const card = lookup.data?.card;
  const cardUpdate = useCardUpdate(card);

  function refetchCard() {
    return Promise.all([
      lookup.refetch(),
      queryClient.invalidateQueries({ queryKey: queryKeys.movements }),
    ]);
  }

  function renderFooter() {
    if (card?.status === "active" && !card.returnedAt) return <HoldButton card={card} />;
    if (card?.status !== "hold") return null;
    // The hold of a returned card can be lifted too, which permits its write-off.
    return (
      <>
        {!card.returnedAt && <HoldButton card={card} />}
        <PillButton
          icon={CircleCheckIcon}
          label={t("cards.reactivate")}
          isLoading={cardUpdate.isPending}
          onPress={() => cardUpdate.runAction({ status: "active" })}
        />
      </>
    );
  }

  function renderControls() {
    if (card.returnedAt) {
      return <Notice message={t("cards.returnedNotice", { time: formatTime(card.returnedAt) })} />;
    }
    return (
      <>
        <CardNamesForm card={card} />
        <CardActions
          card={card}
          movements={lookup.data.movements}
          onReturned={(spareCard) => navigation.setParams({ cardId: spareCard.id })}
          onDeleted={navigation.goBack}
        />
      </>
    );
  }

  return (
    <ScreenLayout title={t("cards.detailTitle")} onRefresh={refetchCard} footer={renderFooter()}>
      <CardOverview lookup={lookup} movementCount={0}>
        {card && renderControls()}
        {card && <CardHistory cardId={card.id} />}
      </CardOverview>
    </ScreenLayout>
  );
}
