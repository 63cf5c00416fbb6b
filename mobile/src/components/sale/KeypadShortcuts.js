import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import UndoButton from "../result/UndoButton.js";
import ShortcutButton from "./ShortcutButton.js";

/** Three slots of fixed size, so no control moves when an undo window opens or closes. */
export default function KeypadShortcuts({ onUndo, isUndoing, isBusy }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [undoWindow] = useUndoWindows();

  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        <ShortcutButton
          label={t("checkCard.title")}
          isDisabled={isBusy}
          onPress={() => navigation.navigate("CheckCard")}
        />
      </View>
      <View style={styles.slot}>
        <ShortcutButton
          label={t("standDay.title")}
          isDisabled={isBusy}
          onPress={() => navigation.navigate("StandDay")}
        />
      </View>
      <View style={styles.undoSlot}>
        {undoWindow ? (
          <UndoButton
            key={undoWindow.operation.id}
            component={ShortcutButton}
            undoWindow={undoWindow}
            showsAmount
            isLoading={isUndoing}
            isDisabled={isBusy}
            onPress={onUndo}
          />
        ) : (
          <ShortcutButton label={t("keypad.nothingToUndo")} isDisabled />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: theme.spacing.tight / 2 },
  slot: { flex: 3 },
  undoSlot: { flex: 4 },
});
