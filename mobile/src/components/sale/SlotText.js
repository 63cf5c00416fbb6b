import { StyleSheet } from "react-native";
import Typography from "../ui/Typography.js";

/** Text above the keys. It never increases the height of its row, so the keys do not move. */
export default function SlotText({ children, ...textProps }) {
  return (
    <Typography
      variant="badge"
      {...textProps}
      isCentered
      isControl
      numberOfLines={2}
      style={styles.text}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
