import DeleteIcon from "lucide-react-native/icons/delete";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";

const KEY_SETS = {
  digits: { characters: "1234567890-", symbol: "123" },
  letters: { characters: "ABCDEFGHIJKLMNOPQRSTUVWXYZ", symbol: "ABC" },
};

/** Keys that edit a reference of digits and Latin capitals. Left to right in every language. */
export default function FallbackKeys({ value, maxLength, onChangeText }) {
  const { colors, styles } = useTheme(createStyles);
  const { t } = useLocale();
  const [keySetName, setKeySetName] = useState("digits");
  const otherKeySetName = keySetName === "digits" ? "letters" : "digits";

  return (
    <View style={[styles.keys, { direction: "ltr" }]}>
      {[...KEY_SETS[keySetName].characters].map((character) => (
        <Touchable
          key={character}
          label={t("reader.fallbackKeys.type", { character })}
          onPress={() => onChangeText((value + character).slice(0, maxLength))}
          style={styles.key}
        >
          <Typography variant="heading">{character}</Typography>
        </Touchable>
      ))}
      <Touchable
        label={t("reader.fallbackKeys.delete")}
        onPress={() => onChangeText(value.slice(0, -1))}
        style={styles.key}
      >
        <DeleteIcon size={20} color={colors.text} />
      </Touchable>
      <Touchable
        label={t(`reader.fallbackKeys.${otherKeySetName}`)}
        onPress={() => setKeySetName(otherKeySetName)}
        style={styles.key}
      >
        <Typography variant="badge" color={colors.primary}>
          {KEY_SETS[otherKeySetName].symbol}
        </Typography>
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    keys: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 4 },
    key: {
      alignItems: "center",
      justifyContent: "center",
      width: "18%",
      minWidth: theme.sizes.touchTarget,
      minHeight: theme.sizes.touchTarget,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 10,
      backgroundColor: colors.panel,
    },
  });
