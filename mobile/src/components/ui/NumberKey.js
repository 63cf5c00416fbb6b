import DeleteIcon from "lucide-react-native/icons/delete";
import { StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { BACKSPACE_KEY, DECIMAL_KEY } from "../../utils/amountInput.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

const LABEL_KEYS = { [BACKSPACE_KEY]: "keypad.backspace", [DECIMAL_KEY]: "keypad.decimalPoint" };

export default function NumberKey({ value, onKey, isDisabled }) {
  const { colors, styles } = useTheme(createStyles);
  const { t } = useLocale();
  return (
    <Touchable
      label={value in LABEL_KEYS ? t(LABEL_KEYS[value]) : value}
      isDisabled={isDisabled}
      onPress={() => onKey(value)}
      style={styles.key}
    >
      {value === BACKSPACE_KEY ? (
        <DeleteIcon size={26} color={colors.text} />
      ) : (
        <Typography variant="title" isCentered>
          {value}
        </Typography>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    key: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      minHeight: theme.sizes.touchTarget,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: theme.radii.tile,
      backgroundColor: colors.panel,
    },
  });
