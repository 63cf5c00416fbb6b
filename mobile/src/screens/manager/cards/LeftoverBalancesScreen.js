import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import CardRow from "../../../components/cards/CardRow.js";
import LeftoverActions from "../../../components/leftovers/LeftoverActions.js";
import LeftoverSummary from "../../../components/leftovers/LeftoverSummary.js";
import RecordList from "../../../components/lists/RecordList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import {
  useLeftoverCards,
  useLeftoverTotals,
  useWriteOff,
} from "../../../hooks/queries/writeOffs.js";
import { useBusinessDate } from "../../../hooks/useBusinessDate.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useKeepAwake } from "../../../hooks/useKeepAwake.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function LeftoverBalancesScreen({ navigation }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, joinParts } = useFormatters();
  const [before, setBefore] = useState(useBusinessDate());
  const cardsQuery = useLeftoverCards(before);
  const totalsQuery = useLeftoverTotals(before);
  const writeOff = useWriteOff();
  useKeepAwake();
  const totals = totalsQuery.data;
  const hasActions = totals?.cardCount > 0 || writeOff.status !== "idle";

  function refetchLeftovers() {
    return Promise.all([cardsQuery.refetch(), totalsQuery.refetch()]);
  }

  function renderCard(card) {
    const depositText =
      card.depositMinor > 0 &&
      t("card.depositHeld", { amount: formatAmountWithSymbol(card.depositMinor) });
    return (
      <CardRow
        card={card}
        subtitle={joinParts(card.holderName, depositText)}
        onPress={() => navigation.navigate("CardDetail", { uid: card.uid, cardId: card.id })}
      />
    );
  }

  return (
    <ScreenLayout
      title={t("leftovers.title")}
      hasList
      footer={hasActions && <LeftoverActions before={before} totals={totals} writeOff={writeOff} />}
    >
      <RecordList
        query={{ ...cardsQuery, refetch: refetchLeftovers }}
        listHeader={
          <LeftoverSummary before={before} totalsQuery={totalsQuery} onChangeBefore={setBefore} />
        }
        emptyProps={{
          icon: CircleCheckIcon,
          title: t("leftovers.empty"),
          message: t("leftovers.emptyHint"),
        }}
        renderRecord={renderCard}
      />
    </ScreenLayout>
  );
}
