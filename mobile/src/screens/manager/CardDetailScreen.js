import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import CardLabelForm from "../../components/cards/CardLabelForm.js";
import CardOverview from "../../components/cards/CardOverview.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import PillButton from "../../components/ui/PillButton.js";
import { useCardLookup, useCardUpdate } from "../../hooks/queries/cards.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function CardDetailScreen({ route }) {
  const { t } = useLocale();
  const lookup = useCardLookup(route.params.uid);
  const card = lookup.data?.card;
  const { runAction, isPending } = useCardUpdate(card?.id);

  function renderFooter() {
    if (card?.status === "active") {
      return (
        <PillButton
          variant="dangerOutline"
          isLarge
          icon={CirclePauseIcon}
          label={t("cards.hold")}
          isLoading={isPending}
          onPress={() => runAction({ status: "hold" })}
        />
      );
    }
    if (card?.status === "hold") {
      return (
        <PillButton
          icon={CircleCheckIcon}
          label={t("cards.reactivate")}
          isLoading={isPending}
          onPress={() => runAction({ status: "active" })}
        />
      );
    }
    return null;
  }

  return (
    <ScreenLayout title={t("cards.detailTitle")} onRefresh={lookup.refetch} footer={renderFooter()}>
      <CardOverview lookup={lookup}>{card && <CardLabelForm card={card} />}</CardOverview>
    </ScreenLayout>
  );
}
