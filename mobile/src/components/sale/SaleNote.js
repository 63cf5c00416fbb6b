import { MAX_NOTE_LENGTH } from "@naqra/domain/limits";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import PencilIcon from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { getDraftNote } from "../../utils/saleDraft.js";
import IconButton from "../ui/IconButton.js";
import TextField from "../ui/TextField.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";

export default function SaleNote() {
  const { colors } = useTheme();
  const { t } = useLocale();
  const draft = useSale((sale) => sale.draft);
  const setNote = useSale((sale) => sale.setNote);
  const clearSale = useSale((sale) => sale.clearSale);
  const [isEditing, setIsEditing] = useState(false);
  const noteText = getDraftNote(draft);

  if (isEditing) {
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
          onBlur={() => setIsEditing(false)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        label={noteText || t("keypad.addNote")}
        onPress={() => setIsEditing(true)}
        style={styles.note}
      >
        <PencilIcon size={14} color={colors.secondary} />
        <Typography variant="caption" numberOfLines={2} style={styles.noteText}>
          {noteText || t("keypad.addNote")}
        </Typography>
      </Touchable>
      <View style={styles.clear}>
        {Boolean(noteText || draft.amountText) && (
          <IconButton
            icon={CircleXIcon}
            color={colors.secondary}
            label={t("keypad.clear")}
            onPress={clearSale}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: theme.spacing.tight, paddingBottom: theme.spacing.tight },
  row: {
    flexDirection: "row",
    marginTop: -theme.spacing.tight,
    paddingStart: theme.sizes.touchTarget,
  },
  note: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minHeight: theme.sizes.touchTarget,
  },
  noteText: { flexShrink: 1 },
  clear: { width: theme.sizes.touchTarget },
});
