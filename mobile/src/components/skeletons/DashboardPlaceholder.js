import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import Panel from "../ui/Panel.js";
import SkeletonBlock from "./SkeletonBlock.js";

const BAR_HEIGHTS = [24, 40, 56, 80, 64, 48, 32];
const TILE_COUNT = 5;
const ROW_COUNT = 3;

function LabelPlaceholder() {
  return (
    <View style={styles.label}>
      <SkeletonBlock height={36} style={styles.icon} />
      <SkeletonBlock height={12} style={styles.fill} />
    </View>
  );
}

/** Has the shape of the sales headline with its chart, the metric tiles and the stand rows. */
export default function DashboardPlaceholder() {
  const { t } = useLocale();
  return (
    <View style={styles.page} accessible role="progressbar" aria-label={t("common.loading")}>
      <Panel>
        <SkeletonBlock height={12} style={styles.caption} />
        <SkeletonBlock height={36} style={styles.amount} />
        <View style={styles.chart}>
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} height={height} style={styles.bar} />
          ))}
        </View>
      </Panel>
      <View style={styles.grid}>
        {range(TILE_COUNT).map((index) => (
          <Panel key={index} style={styles.tile}>
            <LabelPlaceholder />
            <SkeletonBlock height={22} style={styles.amount} />
          </Panel>
        ))}
      </View>
      <Panel>
        {range(ROW_COUNT).map((index) => (
          <LabelPlaceholder key={index} />
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: theme.spacing.gap },
  caption: { width: "45%" },
  amount: { width: "60%" },
  chart: { flexDirection: "row", alignItems: "flex-end", gap: theme.spacing.tight },
  bar: { flex: 1, borderRadius: 6 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.gap },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingVertical: theme.spacing.gap,
    paddingHorizontal: theme.spacing.gap,
    borderRadius: theme.radii.tile,
  },
  label: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  icon: { width: 36, borderRadius: 12 },
  fill: { flex: 1 },
});
