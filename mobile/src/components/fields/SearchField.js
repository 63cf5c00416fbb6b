import SearchIcon from "lucide-react-native/icons/search";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import TextField from "./TextField.js";

/** `label` is for screen readers. The other props are those of TextField. */
export default function SearchField(fieldProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <TextField
      label={t("common.searchByName")}
      placeholder={t("common.searchByName")}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      endElement={
        <View style={styles.icon}>
          <SearchIcon size={18} color={colors.secondary} />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingEnd: theme.spacing.screen } });
