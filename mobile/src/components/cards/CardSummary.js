import { formatCardName } from "@naqra/domain/uid";
import CalendarIcon from "lucide-react-native/icons/calendar";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import Amount from "../ui/Amount.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";
import CardStatusPill from "./CardStatusPill.js";

export default function CardSummary({ card, isOffline }) {
  const { colors, tones } = useTheme();
  const { t } = useLocale();
  const { formatDate } = useFormatters();
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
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
      {card.validUntil && (
        <View style={styles.row}>
          <CalendarIcon size={16} color={colors.secondary} />
          <Typography color={colors.secondary} style={styles.text}>
            {t("card.validUntilDate", { date: formatDate(card.validUntil) })}
          </Typography>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  text: { flex: 1 },
});
