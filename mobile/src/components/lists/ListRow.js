import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import Chevron from "../ui/Chevron.js";
import IconSquare from "../ui/IconSquare.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";

/**
 * `badge` appears under the subtitle, and `endElement` at the end side, or under the texts when it
 * would leave them too little room. On a compact screen, a row with an `endElement` has no icon.
 */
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
  const isCompact = useIsCompactScreen();
  const content = (
    <>
      {icon && !(isCompact && endElement) && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.body}>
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
      </View>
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
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: theme.spacing.gap,
  },
  texts: { flexGrow: 1, flexBasis: theme.sizes.minTextColumn },
  badge: { flexDirection: "row", paddingTop: 4 },
});
