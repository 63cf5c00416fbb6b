import DeleteIcon from "lucide-react-native/icons/delete";
import { StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { BACKSPACE_KEY, DECIMAL_KEY } from "../../utils/amountInput.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

export default function NumberKey({ value, onKey, isDisabled }) {
  const { t } = useLocale();
  const labels = {
    [BACKSPACE_KEY]: t("keypad.backspace"),
    [DECIMAL_KEY]: t("keypad.decimalPoint"),
  };
  return (
    <Touchable
      label={labels[value] ?? value}
      isDisabled={isDisabled}
      onPress={() => onKey(value)}
      style={styles.key}
    >
      {value === BACKSPACE_KEY ? (
        <DeleteIcon size={26} color={theme.colors.text} />
      ) : (
        <Typography variant="title" isCentered>
          {value}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: theme.sizes.key,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.panel,
  },
});
