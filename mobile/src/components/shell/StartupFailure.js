import { useEffect } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { appearances, theme } from "../../constants/theme.js";
import arabicText from "../../locales/ar/index.js";
import englishText from "../../locales/en/index.js";

const { colors } = appearances.light;

/** Shown when the app cannot start. The stored language is unknown, so it uses both. */
export default function StartupFailure({ adapters }) {
  useEffect(() => {
    adapters.splashScreen.hide();
  }, [adapters]);

  return (
    <View style={styles.screen}>
      {[arabicText, englishText].map(({ crash }) => (
        <View key={crash.title} style={styles.section}>
          <Text style={styles.title}>{crash.title}</Text>
          <Text style={styles.message}>{crash.message}</Text>
          <Pressable role="button" onPress={() => adapters.restartApp()} style={styles.button}>
            <Text style={[styles.title, styles.buttonLabel]}>{crash.restart}</Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    gap: 48,
    padding: 24,
    backgroundColor: colors.screen,
  },
  section: { gap: theme.spacing.gap },
  title: { color: colors.text, fontSize: 19, fontWeight: "bold", textAlign: "center" },
  message: { color: colors.secondary, fontSize: 15, textAlign: "center" },
  button: {
    justifyContent: "center",
    minHeight: theme.sizes.mainAction,
    borderRadius: theme.radii.round,
    backgroundColor: colors.primary,
  },
  buttonLabel: { color: colors.inverse },
});
