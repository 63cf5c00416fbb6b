import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import ModalLayer from "./ModalLayer.js";
import Typography from "./Typography.js";

/** `children` scroll between the fixed `title` and `footer`. */
export default function DialogFrame({ title, footer, onClose, children }) {
  const { styles } = useTheme(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      onClose={onClose}
      style={[styles.layer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.dialog}>
        <Typography variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </Typography>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </ModalLayer>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    layer: {
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: theme.spacing.screen,
    },
    dialog: {
      width: "100%",
      maxWidth: 400,
      maxHeight: "96%",
      gap: theme.spacing.gap,
      paddingVertical: theme.spacing.screen,
      overflow: "hidden",
      borderRadius: theme.radii.panel,
      backgroundColor: colors.panel,
    },
    title: { paddingHorizontal: theme.spacing.screen },
    content: { gap: theme.spacing.gap, paddingHorizontal: theme.spacing.screen },
  });
