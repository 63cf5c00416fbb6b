import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import { useBalanceUrl } from "../../hooks/queries/cards.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOfflineTopupText } from "../../hooks/useOfflineTopupText.js";
import { useTheme } from "../../hooks/useTheme.js";
import { canShowBalanceLink } from "../../utils/balanceLink.js";
import Notice from "../ui/Notice.js";
import Typography from "../ui/Typography.js";
import BalanceQrCode from "./BalanceQrCode.js";
import GuestBalance from "./GuestBalance.js";

/** The content of GuestPanel after a top-up or a refund. */
export default function GuestReceipt({ result: { operation, card, isOffline } }) {
  const { type, amountMinor, depositMinor, acceptedTermsLang } = operation;
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatGuestAmount } = useFormatters();
  const isCompact = useIsCompactScreen();
  const balanceUrl = useBalanceUrl(!isOffline && canShowBalanceLink(card, type) ? card.id : null);
  const offlineText = useOfflineTopupText({ acceptedTermsLang, isForGuest: true });
  const amount = formatGuestAmount(amountMinor);

  return (
    <>
      <View accessible>
        <Typography variant={isCompact ? "heading" : "title"} color={colors.primary} isCentered>
          {depositMinor > 0 ? t("guest.paid", { amount }) : t(`guest.done.${type}`, { amount })}
        </Typography>
        {depositMinor > 0 && (
          <Typography variant="badge" color={colors.secondaryStrong} isCentered isControl>
            {t("guest.deposit", { amount: formatGuestAmount(depositMinor) })}
          </Typography>
        )}
      </View>
      <GuestBalance card={card} isOffline={isOffline} />
      {isOffline && (
        <View style={styles.notice}>
          <Notice tone="warning" icon={WifiOffIcon} message={offlineText} />
        </View>
      )}
      {balanceUrl && <BalanceQrCode url={balanceUrl} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { alignSelf: "stretch" } });
