import CheckIcon from "lucide-react-native/icons/check";
import LanguagesIcon from "lucide-react-native/icons/languages";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { ScrollView, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { theme } from "../../constants/theme.js";
import { useBalanceUrl } from "../../hooks/queries/cards.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOfflineTopupText } from "../../hooks/useOfflineTopupText.js";
import { useTheme } from "../../hooks/useTheme.js";
import CardNameBadge from "../cards/CardNameBadge.js";
import Amount from "../ui/Amount.js";
import IconButton from "../ui/IconButton.js";
import Notice from "../ui/Notice.js";
import Typography from "../ui/Typography.js";

const QR_CODE_SIZE = 112;

/** Rotated 180°, so that it reads upright across the counter. */
export default function GuestReceipt({ result: { operation, card, isOffline }, onToggleLanguage }) {
  const { colors, styles } = useTheme(createStyles);
  const { t, language } = useLocale();
  const { formatDate, formatAmountWithSymbol } = useFormatters();
  const balanceUrl = useBalanceUrl(isOffline ? null : card.id);
  const { acceptedTermsLang } = operation;
  const offlineText = useOfflineTopupText({ acceptedTermsLang, isForGuest: true });
  const { primary, secondaryStrong, onAccent } = colors;

  return (
    <View style={styles.receipt}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <View style={styles.checkCircle}>
            <CheckIcon size={24} strokeWidth={3} color={onAccent} />
          </View>
          <CardNameBadge card={card} />
        </View>
        <Typography variant="title" color={primary} isCentered>
          {t(`guest.done.${operation.type}`, {
            amount: formatAmountWithSymbol(operation.amountMinor),
          })}
        </Typography>
        <View style={styles.group} accessible>
          <Typography variant="lead" color={secondaryStrong} isCentered>
            {isOffline ? t("card.lastKnownBalance") : t("guest.balance")}
          </Typography>
          <Amount amountMinor={card.balanceMinor} size="hero" />
        </View>
        <View style={styles.group} accessible>
          <Typography color={secondaryStrong}>{t("card.validUntil")}</Typography>
          <Typography variant="title" isCentered>
            {formatDate(card.validUntil)}
          </Typography>
        </View>
        {isOffline && (
          <View style={styles.notice}>
            <Notice tone="warning" icon={WifiOffIcon} message={offlineText} />
          </View>
        )}
        {balanceUrl && (
          <View style={styles.link} accessible role="img" aria-label={t("guest.scan")}>
            <View style={styles.qrCode}>
              <QRCode
                value={`${balanceUrl}?lang=${language}`}
                size={QR_CODE_SIZE}
                ecl="L"
                color={theme.qrCode.foreground}
                backgroundColor={theme.qrCode.background}
              />
            </View>
            <Typography variant="badge" color={secondaryStrong} style={styles.linkText}>
              {t("guest.scan")}
            </Typography>
          </View>
        )}
      </ScrollView>
      <View style={styles.language}>
        <IconButton
          icon={LanguagesIcon}
          color={primary}
          label={t("common.otherLanguage")}
          onPress={onToggleLanguage}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    receipt: {
      flex: 1,
      borderWidth: 1,
      borderColor: colors.tintBorder,
      borderRadius: theme.radii.panel,
      backgroundColor: colors.tint,
      transform: [{ rotate: "180deg" }],
    },
    content: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "space-evenly",
      gap: theme.spacing.tight,
      padding: theme.spacing.gap,
    },
    heading: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
    checkCircle: {
      padding: theme.spacing.tight,
      borderRadius: theme.radii.round,
      backgroundColor: colors.accent,
    },
    group: { alignItems: "center" },
    notice: { alignSelf: "stretch" },
    link: {
      flexDirection: "row",
      alignSelf: "stretch",
      alignItems: "center",
      gap: theme.spacing.gap,
      padding: 4,
      paddingEnd: theme.spacing.screen,
      borderRadius: theme.radii.tile,
      backgroundColor: colors.panel,
    },
    qrCode: {
      padding: theme.spacing.gap,
      borderRadius: theme.radii.tile - 4,
      backgroundColor: theme.qrCode.background,
    },
    linkText: { flex: 1 },
    language: { position: "absolute", top: 4, end: 4 },
  });
