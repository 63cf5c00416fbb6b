import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useReturnNotes } from "../../hooks/useReturnNotes.js";
import ValueRow from "../lists/ValueRow.js";
import Amount from "../ui/Amount.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

/** `amounts` comes from `getReturnAmounts`. */
export default function ReturnSummary({ amounts }) {
  const { payoutMinor, depositMinor, balancePartMinor } = amounts;
  const { t } = useLocale();
  const notes = useReturnNotes()(amounts);
  const balanceLabel = balancePartMinor < 0 ? t("cardReturn.debt") : t("cardReturn.balance");
  return (
    <>
      <Panel hasRows>
        <View style={styles.payout} accessible>
          <Typography variant="lead" isCentered>
            {payoutMinor > 0 ? t("cardReturn.payout") : t("cardReturn.noPayout")}
          </Typography>
          <Amount amountMinor={payoutMinor} size="hero" />
        </View>
        {depositMinor > 0 && balancePartMinor !== 0 && (
          <ValueRow label={balanceLabel} amountMinor={balancePartMinor} />
        )}
        {depositMinor > 0 && (
          <ValueRow label={t("movementTypes.deposit")} amountMinor={depositMinor} />
        )}
      </Panel>
      {notes.length > 0 && <Notice tone="warning" message={notes.join(" ")} />}
    </>
  );
}

const styles = StyleSheet.create({
  payout: { alignItems: "center", paddingVertical: theme.spacing.tight },
});
