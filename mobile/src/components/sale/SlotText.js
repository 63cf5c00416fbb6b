import { StyleSheet } from "react-native";
import Typography from "../ui/Typography.js";

// Two Arabic lines at this scale are as high as a touch target.
const MAX_FONT_SCALE = 1.15;

/** Text above the keys. It never increases the height of its row, so the keys do not move. */
export default function SlotText({ color, children }) {
  return (
    <Typography
      variant="badge"
      color={color}
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
