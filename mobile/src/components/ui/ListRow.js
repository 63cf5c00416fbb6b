import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import Chevron from "./Chevron.js";
import IconSquare from "./IconSquare.js";
import Touchable from "./Touchable.js";
import Typography from "./Typography.js";

/** `badge` appears under the subtitle, and `endElement` at the end side. */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  subtitleLineCount,
  badge,
  endElement,
  actionKey = title,
  onPress,
  isDisabled,
  hasChevron = Boolean(onPress) && !endElement,
}) {
  const content = (
    <>
      {icon && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Typography variant="strong">{title}</Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Typography>
        )}
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {endElement}
      {hasChevron && <Chevron />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  // Without a label, a screen reader reads all the text of the row, its amount included.
  return (
    <Touchable actionKey={actionKey} onPress={onPress} isDisabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.gap,
    minHeight: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.tight,
  },
  texts: { flex: 1 },
  badge: { flexDirection: "row", paddingTop: 4 },
});
