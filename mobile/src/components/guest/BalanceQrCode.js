import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "../ui/Typography.js";

const QR_CODE_SIZE = 112;

export default function BalanceQrCode({ url }) {
  const { colors, styles } = useTheme(createStyles);
  const { t, language } = useLocale();
  return (
    <View style={styles.link} accessible role="img" aria-label={t("guest.scan")}>
      <View style={styles.qrCode}>
        <QRCode
          value={`${url}?lang=${language}`}
          size={QR_CODE_SIZE}
          ecl="L"
          color={theme.qrCode.foreground}
          backgroundColor={theme.qrCode.background}
        />
      </View>
      <Typography variant="badge" color={colors.secondaryStrong} isControl style={styles.text}>
        {t("guest.scan")}
      </Typography>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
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
    text: { flex: 1 },
  });
