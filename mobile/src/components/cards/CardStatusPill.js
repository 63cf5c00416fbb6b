import { isCardExpired } from "@naqra/domain/cardChecks";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useLocale } from "../../hooks/useLocale.js";
import StatusPill from "../ui/StatusPill.js";

const TONES_BY_STATE = {
  active: "primary",
  spare: "neutral",
  declined: "warning",
  hold: "warning",
  expired: "danger",
  replaced: "danger",
};

function getCardState(card, businessDate) {
  if (card.termsAnswer === "declined") return "declined";
  return card.status === "active" && isCardExpired(card, businessDate) ? "expired" : card.status;
}

export default function CardStatusPill({ card }) {
  const { t } = useLocale();
  const cardState = getCardState(card, useBusinessDate());
  return <StatusPill tone={TONES_BY_STATE[cardState]} label={t(`card.states.${cardState}`)} />;
}
