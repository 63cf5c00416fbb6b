import { useNavigation } from "@react-navigation/native";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import ButtonRow from "../ui/ButtonRow.js";
import IconButton from "../ui/IconButton.js";
import PillButton from "../ui/PillButton.js";
import UndoButton from "./UndoButton.js";

/** One row of fixed height, so the keys do not move when Undo appears or expires. */
export default function KeypadShortcuts({ onUndo, isBusy }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [undoWindow] = useUndoWindows();
  const checkCardProps = {
    icon: CreditCardIcon,
    label: t("checkCard.title"),
    isDisabled: isBusy,
    onPress: () => navigation.navigate("CheckCard"),
  };
  const standDayProps = {
    icon: ReceiptTextIcon,
    label: t("standDay.title"),
    isDisabled: isBusy,
    onPress: () => navigation.navigate("StandDay"),
  };

  if (!undoWindow) {
    return (
      <ButtonRow>
        <PillButton variant="outline" {...checkCardProps} />
        <PillButton variant="outline" {...standDayProps} />
      </ButtonRow>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton isOutlined {...checkCardProps} />
      <IconButton isOutlined {...standDayProps} />
      <UndoButton
        key={undoWindow.operation.id}
        undoWindow={undoWindow}
        showsAmount
        isLoading={isBusy}
        onPress={onUndo}
        style={styles.undo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: theme.spacing.tight },
  undo: { flex: 1 },
});
