import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import { selectStyles } from "./selectStyles.js";
import Typography from "./Typography.js";

/** With `hasRows`, the children are separated by lines instead of gaps. */
export default function Panel({ title, hasRows, style, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={[selectStyles(styles, "panel", { rowPanel: hasRows }), style]}>
      {title && (
        <Typography variant="label" role="heading" style={hasRows && styles.rowTitle}>
          {title}
        </Typography>
      )}
      {hasRows
        ? Children.toArray(children).map((child, index) => (
            <View key={child.key} style={index > 0 && styles.separated}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      gap: theme.spacing.gap,
      paddingVertical: theme.spacing.screen,
      paddingHorizontal: theme.spacing.screen,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: theme.radii.panel,
      backgroundColor: colors.panel,
    },
    rowPanel: { gap: 0, paddingVertical: 4 },
    rowTitle: { paddingTop: theme.spacing.gap },
    separated: { borderTopWidth: 1, borderColor: colors.muted },
  });
