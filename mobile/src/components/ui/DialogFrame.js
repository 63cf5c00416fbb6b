import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import ModalLayer from "./ModalLayer.js";
import Typography from "./Typography.js";

/**
 * `children` scroll between the fixed `title` and `footer`. `textField` is fixed under the title.
 * A dialog that has one ends above the keyboard, and starts at the top of the screen, so that the
 * field does not move when the height of `children` changes.
 */
export default function DialogFrame({
  title,
  textField,
  footer,
  scrollViewRef,
  onClose,
  children,
}) {
  const { styles } = useTheme(createStyles);
  const insets = useSafeAreaInsets();
  const dialog = (
    <View style={styles.dialog}>
      <Typography variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </Typography>
      {textField && <View style={styles.content}>{textField}</View>}
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </View>
  );

  return (
    <ModalLayer
      onClose={onClose}
      style={[styles.layer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {textField ? (
        // Neither platform resizes a modal for the keyboard.
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.keyboardAvoidingView}
        >
          {dialog}
        </KeyboardAvoidingView>
      ) : (
        dialog
      )}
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
    keyboardAvoidingView: {
      flex: 1,
      alignSelf: "stretch",
      alignItems: "center",
      marginTop: theme.spacing.gap,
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
