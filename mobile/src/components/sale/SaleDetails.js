import { MAX_NOTE_LENGTH } from "@naqra/domain/limits";
import { normalizeText } from "@naqra/domain/text";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import PencilIcon from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { listOrderedItems } from "../../utils/saleDraft.js";
import TextField from "../fields/TextField.js";
import IconButton from "../ui/IconButton.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";
import OrderSummary from "./OrderSummary.js";

/** The row under the amount: the note, the order of a stand that `hasPrices`, and Clear. */
export default function SaleDetails({ hasPrices, isBusy }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const draft = useSale((sale) => sale.draft);
  const setNote = useSale((sale) => sale.setNote);
  const clearSale = useSale((sale) => sale.clearSale);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const note = normalizeText(draft.note);
  const hasInput = Boolean(note || draft.amountText) || listOrderedItems(draft).length > 0;
  const noteButtonProps = {
    label: note || t("keypad.addNote"),
    isBusy,
    onPress: () => setIsEditingNote(true),
  };

  if (isEditingNote) {
    return (
      <View style={styles.field}>
        <TextField
          label={t("keypad.note")}
          isLabelHidden
          placeholder={t("keypad.note")}
          autoFocus
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          value={draft.note}
          onChangeText={setNote}
          onBlur={() => setIsEditingNote(false)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.iconSlot}>
        {hasPrices && (
          <IconButton icon={PencilIcon} color={colors.secondary} {...noteButtonProps} />
        )}
      </View>
      {hasPrices ? (
        <OrderSummary isBusy={isBusy} style={styles.center} />
      ) : (
        <Touchable {...noteButtonProps} style={styles.center}>
          <PencilIcon size={14} color={colors.secondary} />
          <Typography variant="caption" numberOfLines={2} style={styles.noteText}>
            {noteButtonProps.label}
          </Typography>
        </Touchable>
      )}
      <View style={styles.iconSlot}>
        {hasInput && (
          <IconButton
            icon={CircleXIcon}
            color={colors.secondary}
            label={t("keypad.clear")}
            isBusy={isBusy}
            onPress={clearSale}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: theme.spacing.tight, paddingBottom: theme.spacing.tight },
  row: { flexDirection: "row", marginTop: -theme.spacing.tight },
  iconSlot: { width: theme.sizes.touchTarget },
  center: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minHeight: theme.sizes.touchTarget,
  },
  noteText: { flexShrink: 1 },
});
