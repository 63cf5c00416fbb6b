import { getRefundableBalanceMinor } from "@naqra/domain/cardFunds";
import { StyleSheet, View } from "react-native";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import Amount from "../ui/Amount.js";
import Typography from "../ui/Typography.js";

export default function GuestBalance({ card, isOffline }) {
  const { secondaryStrong } = useTheme().colors;
  const { t } = useLocale();
  const { formatDate, formatGuestAmount, joinParts } = useFormatters();
  const isCompact = useIsCompactScreen();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const refundableMinor = getRefundableBalanceMinor({ card, venue, businessDate });

  return (
    <>
      <View style={styles.group} accessible>
        <Typography variant="lead" color={secondaryStrong} isCentered isControl>
          {isOffline ? t("card.lastKnownBalance") : t("guest.balance")}
        </Typography>
        <Amount amountMinor={card.balanceMinor} size={isCompact ? "headline" : "hero"} />
        {card.promoMinor > 0 && (
          <Typography variant="badge" color={secondaryStrong} isCentered>
            {joinParts(
              t("card.refundablePart", { amount: formatGuestAmount(refundableMinor) }),
              t("card.freePart", { amount: formatGuestAmount(card.promoMinor) }),
            )}
          </Typography>
        )}
      </View>
      {card.validUntil && (
        <View style={styles.group} accessible>
          <Typography color={secondaryStrong} isControl>
            {t("card.validUntil")}
          </Typography>
          <Typography variant={isCompact ? "strong" : "heading"} isCentered>
            {formatDate(card.validUntil)}
          </Typography>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { alignItems: "center" } });
