import { isCardExpired } from "@naqra/domain/cardChecks";
import { getRefundableBalanceMinor } from "@naqra/domain/cardFunds";
import { formatCardName } from "@naqra/domain/uid";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import GiftIcon from "lucide-react-native/icons/gift";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import ReplaceIcon from "lucide-react-native/icons/replace";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import UserIcon from "lucide-react-native/icons/user";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";
import CardStatusPill from "./CardStatusPill.js";

function DetailLine({ icon: Icon, text }) {
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.row}>
      <Icon size={16} color={colors.secondary} />
      <Typography
        variant={isCompact ? "caption" : "body"}
        color={colors.secondary}
        style={styles.text}
      >
        {text}
      </Typography>
    </View>
  );
}

/** `replacementName` names the card that replaced this one. */
export default function CardSummary({ card, replacementName, isOffline }) {
  const { colors, tones } = useTheme();
  const { t } = useLocale();
  const { formatDate, formatAmountWithSymbol } = useFormatters();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const validityKey = isCardExpired(card, businessDate)
    ? "card.wasValidUntilDate"
    : "card.validUntilDate";

  function renderAmountLine(icon, textKey, amountMinor) {
    return (
      <DetailLine icon={icon} text={t(textKey, { amount: formatAmountWithSymbol(amountMinor) })} />
    );
  }

  return (
    <Panel style={styles.panel}>
      <View style={[styles.row, styles.header]}>
        <Typography variant="badge" color={colors.secondary} style={styles.text}>
          {t("card.name", { name: formatCardName(card) })}
        </Typography>
        <CardStatusPill card={card} />
      </View>
      <Amount
        amountMinor={card.balanceMinor}
        size="hero"
        color={card.balanceMinor < 0 ? colors.danger : colors.text}
      />
      {isOffline && (
        <Typography variant="badge" color={tones.warning.foreground}>
          {t("card.lastKnownBalance")}
        </Typography>
      )}
      {card.holderName && <DetailLine icon={UserIcon} text={card.holderName} />}
      {card.promoMinor > 0 && (
        <>
          {renderAmountLine(
            HandCoinsIcon,
            "card.refundablePart",
            getRefundableBalanceMinor({ card, venue, businessDate }),
          )}
          {renderAmountLine(GiftIcon, "card.freePart", card.promoMinor)}
        </>
      )}
      {card.depositMinor > 0 &&
        renderAmountLine(ShieldCheckIcon, "card.depositHeld", card.depositMinor)}
      {card.holdReason && (
        <DetailLine icon={CirclePauseIcon} text={t(`card.holdReasons.${card.holdReason}`)} />
      )}
      {replacementName && (
        <DetailLine icon={ReplaceIcon} text={t("card.replacedBy", { name: replacementName })} />
      )}
      {card.validUntil && card.status !== "replaced" && (
        <DetailLine
          icon={CalendarIcon}
          text={t(validityKey, { date: formatDate(card.validUntil) })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  header: { flexWrap: "wrap", justifyContent: "space-between" },
  text: { flexShrink: 1 },
});
