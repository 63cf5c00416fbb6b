import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import Amount from "../ui/Amount.js";
import DialogFrame from "../ui/DialogFrame.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** Shows the guest where to send `amountMinor`, which is 0 until the cashier enters it. */
export default function BankTransferDialog({ alias, amountMinor, onClose }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <DialogFrame
      title={t("bankTransfer.guestTitle")}
      footer={<PillButton label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {amountMinor > 0 && (
        <View style={styles.amount}>
          <Amount amountMinor={amountMinor} size="headline" />
        </View>
      )}
      <Typography isCentered>{t("bankTransfer.sendTo")}</Typography>
      <Typography variant="title" color={colors.primary} isCentered style={styles.alias}>
        {alias}
      </Typography>
      <Typography variant="caption" isCentered>
        {t("bankTransfer.showReference")}
      </Typography>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: "center" },
  // An alias can be a phone number, whose groups must keep their order.
  alias: { writingDirection: "ltr" },
});
