import CheckIcon from "lucide-react-native/icons/check";
import LanguagesIcon from "lucide-react-native/icons/languages";
import { ScrollView, StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import CardNameBadge from "../cards/CardNameBadge.js";
import IconButton from "../ui/IconButton.js";

/** Rotated 180°, so that it reads upright across the counter. */
export default function GuestPanel({ card, hasCheckMark, onToggleLanguage, children }) {
  const { colors, styles } = useTheme(createStyles);
  const { t } = useLocale();
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {hasCheckMark && (
            <View style={styles.checkCircle}>
              <CheckIcon size={24} strokeWidth={3} color={colors.onAccent} />
            </View>
          )}
          <CardNameBadge card={card} />
        </View>
        {children}
      </ScrollView>
      <View style={styles.language}>
        <IconButton
          icon={LanguagesIcon}
          color={colors.primary}
          label={t("common.otherLanguage")}
          onPress={onToggleLanguage}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      borderWidth: 1,
      borderColor: colors.tintBorder,
      borderRadius: theme.radii.panel,
      backgroundColor: colors.tint,
      transform: [{ rotate: "180deg" }],
    },
    content: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "space-evenly",
      gap: theme.spacing.tight,
      padding: theme.spacing.gap,
    },
    heading: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
    checkCircle: {
      padding: theme.spacing.tight,
      borderRadius: theme.radii.round,
      backgroundColor: colors.accent,
    },
    language: { position: "absolute", top: 4, end: 4 },
  });
