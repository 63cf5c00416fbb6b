import { getPaidBalanceMinor } from "@naqra/domain/cardChecks";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import ValueRow from "../lists/ValueRow.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

/** The content of GuestPanel after the refund of a return. */
export default function ReturnReceipt({ result: { operation, card } }) {
  const { amountMinor, depositMinor } = operation;
  const { colors } = useTheme();
  const { t } = useLocale();
  const { formatGuestAmount } = useFormatters();
  const isCompact = useIsCompactScreen();
  const balancePartMinor = amountMinor - depositMinor;
  const rows = [
    {
      label: balancePartMinor < 0 ? t("cardReturn.debt") : t("cardReturn.balance"),
      amountMinor: balancePartMinor,
    },
    { label: t("movementTypes.deposit"), amountMinor: depositMinor },
    { label: t("guest.unrefundedBalance"), amountMinor: getPaidBalanceMinor(card) },
    { label: t("guest.unrefundedPromo"), amountMinor: card.promoMinor },
  ].filter((row) => row.amountMinor !== 0);

  return (
    <>
      <Typography variant={isCompact ? "heading" : "title"} color={colors.primary} isCentered>
        {t("guest.done.refund", { amount: formatGuestAmount(amountMinor) })}
      </Typography>
      <Panel hasRows style={styles.rows}>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ rows: { alignSelf: "stretch" } });
