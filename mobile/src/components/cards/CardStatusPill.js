import { isCardExpired } from "@naqra/domain/cardChecks";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useLocale } from "../../hooks/useLocale.js";
import StatusPill from "../ui/StatusPill.js";

export const TONES_BY_CARD_STATE = {
  active: "primary",
  spare: "neutral",
  declined: "warning",
  hold: "warning",
  expired: "danger",
  replaced: "danger",
  returned: "neutral",
};

function getCardState(card, businessDate) {
  if (card.returnedAt) return "returned";
  if (card.termsAnswer === "declined") return "declined";
  return card.status === "active" && isCardExpired(card, businessDate) ? "expired" : card.status;
}

export default function CardStatusPill({ card }) {
  const { t } = useLocale();
  const cardState = getCardState(card, useBusinessDate());
  return <StatusPill tone={TONES_BY_CARD_STATE[cardState]} label={t(`card.states.${cardState}`)} />;
}
