import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import ModalLayer from "./ModalLayer.js";
import Typography from "./Typography.js";

export default function DialogFrame({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      onClose={onClose}
      style={[styles.layer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Typography variant="heading" role="heading" isCentered>
            {title}
          </Typography>
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: theme.spacing.screen,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "96%",
    overflow: "hidden",
    borderRadius: theme.radii.panel,
    backgroundColor: theme.colors.panel,
  },
  content: { gap: theme.spacing.gap, padding: theme.spacing.screen },
});
