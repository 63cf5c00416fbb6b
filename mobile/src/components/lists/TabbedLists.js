import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import SegmentedControl from "../ui/SegmentedControl.js";

/** Shows one list at a time. Each of `tabs` is `{ value, label, content }`. */
export default function TabbedLists({ label, tabs, value, onChange }) {
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl label={label} options={tabs} value={value} onChange={onChange} />
      </View>
      {tabs.find((tab) => tab.value === value).content}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingTop: theme.spacing.gap,
    paddingBottom: 4,
    paddingHorizontal: theme.spacing.screen,
  },
});
