import ClockIcon from "lucide-react-native/icons/clock";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

const TONES_BY_ORDER = { before: "neutral", after: "danger", unknown: "warning" };

/** Compares the movement's time with `blockedAt`. A clock that was set back dates it too early. */
function getMovementOrder({ occurredAt, isClockSetBack }, blockedAt) {
  if (occurredAt >= blockedAt) return "after";
  return isClockSetBack ? "unknown" : "before";
}

/** Says when the movement's card was held or replaced, and whether the movement came first. */
export default function CardBlockTimes({ movement }) {
  const { t } = useLocale();
  const { formatTime } = useFormatters();
  const { cardHeldAt, cardReplacedAt, occurredAt } = movement;
  const order = getMovementOrder(movement, cardHeldAt ?? cardReplacedAt);
  const [firstEventText, secondEventText] = [
    cardHeldAt && t("review.heldAt", { time: formatTime(cardHeldAt) }),
    cardReplacedAt && t("review.replacedAt", { time: formatTime(cardReplacedAt) }),
  ].filter(Boolean);
  const sentences = [
    firstEventText,
    t(`review.orders.${order}`, { time: formatTime(occurredAt) }),
    secondEventText,
    cardReplacedAt && t("review.onNewCard"),
  ];
  return (
    <Notice
      tone={TONES_BY_ORDER[order]}
      icon={ClockIcon}
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}
