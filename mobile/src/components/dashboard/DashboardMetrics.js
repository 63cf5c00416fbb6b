import BanknoteIcon from "lucide-react-native/icons/banknote";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import LandmarkIcon from "lucide-react-native/icons/landmark";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import WalletIcon from "lucide-react-native/icons/wallet";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import MetricTile from "../ui/MetricTile.js";

export default function DashboardMetrics({ totals, cardBalanceMinor }) {
  const { t } = useLocale();
  const { bankTransferAlias } = useVenue();
  return (
    <View style={styles.grid}>
      <MetricTile
        icon={BanknoteIcon}
        tone="primary"
        label={t("totals.cashTopups")}
        amountMinor={totals.cashTopupMinor + totals.lateCashMinor + totals.unexplainedLateCashMinor}
      />
      <MetricTile
        icon={CreditCardIcon}
        tone="info"
        label={t("totals.terminalTopups")}
        amountMinor={totals.terminalTopupMinor}
      />
      {(Boolean(bankTransferAlias) || totals.bankTransferTopupMinor !== 0) && (
        <MetricTile
          icon={LandmarkIcon}
          tone="info"
          label={t("bankTransfer.topups")}
          amountMinor={totals.bankTransferTopupMinor}
        />
      )}
      <MetricTile
        icon={HandCoinsIcon}
        tone="neutral"
        label={t("totals.refunds")}
        amountMinor={
          totals.cashRefundMinor + totals.terminalRefundMinor + totals.bankTransferRefundMinor
        }
      />
      <MetricTile
        icon={Undo2Icon}
        tone="warning"
        label={t("totals.reversals")}
        amountMinor={totals.reversedMinor}
      />
      <MetricTile
        icon={WalletIcon}
        tone="violet"
        label={t("totals.onCards")}
        amountMinor={cardBalanceMinor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.gap },
});
