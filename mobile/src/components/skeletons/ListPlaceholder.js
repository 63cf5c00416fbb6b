import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import SkeletonBlock from "./SkeletonBlock.js";

/** Stands in for panels of the given `heights` while their data loads. */
export default function ListPlaceholder({ heights = [64, 64, 64, 64] }) {
  const { t } = useLocale();
  return (
    <View style={styles.list} accessible role="progressbar" aria-label={t("common.loading")}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: theme.spacing.gap } });
