import { formatCardName } from "@naqra/domain/uid";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useCardSource } from "../../hooks/queries/cards.js";
import { useAction } from "../../hooks/useAction.js";
import { useLocale } from "../../hooks/useLocale.js";
import CardSearchList from "../cards/CardSearchList.js";

/** Calls `onSelect({ id, name })` with the card that is tapped or found. */
export default function CardPicker({ onSelect }) {
  const { t } = useLocale();
  const cardSource = useCardSource();
  const lookup = useAction(({ uid, cardId }) => cardSource.lookUpCard(uid, cardId));

  function selectCard(uid, cardId) {
    lookup.runAction({ uid, cardId }, ({ card }) =>
      onSelect({ id: card.id, name: formatCardName(card) }),
    );
  }

  return (
    <CardSearchList
      minQueryLength={0}
      promptProps={{ icon: CreditCardIcon, title: t("cards.empty") }}
      onSelect={selectCard}
    />
  );
}
