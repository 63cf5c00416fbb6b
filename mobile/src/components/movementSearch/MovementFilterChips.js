import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useMovementFilterTexts } from "../../hooks/useMovementFilterTexts.js";
import AmountDialog from "../ui/AmountDialog.js";
import FilterChip from "../ui/FilterChip.js";

/** Shows every filter of Movements. `filters` are that screen's route params. */
export default function MovementFilterChips({ filters }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const textsByName = useMovementFilterTexts(filters);
  const [isTypingAmount, setIsTypingAmount] = useState(false);

  function openPicker(name) {
    if (name === "amountMinor") setIsTypingAmount(true);
    else navigation.navigate("MovementFilter", { name, filters });
  }

  function submitAmount(amountMinor) {
    setIsTypingAmount(false);
    navigation.setParams({ amountMinor: amountMinor || undefined });
  }

  return (
    <View style={styles.chips}>
      {Object.entries(textsByName).map(([name, valueText]) => (
        <FilterChip
          key={name}
          label={t(`filters.names.${name}`)}
          valueText={valueText}
          onPress={() => openPicker(name)}
          onClear={() => navigation.setParams({ [name]: undefined })}
        />
      ))}
      {isTypingAmount && (
        <AmountDialog
          title={t("filters.names.amountMinor")}
          onSubmit={submitAmount}
          onClose={() => setIsTypingAmount(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 4, paddingBottom: theme.spacing.gap },
});
