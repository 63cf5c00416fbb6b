import { formatCardName } from "@naqra/domain/uid";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { isolateText } from "../../utils/language.js";
import Typography from "../ui/Typography.js";

/** Names the card that a screen acts on. A long label keeps its end, where labels differ. */
export default function CardNameBadge({ card }) {
  const { t, language } = useLocale();
  const { colors, styles } = useTheme(createStyles);
  const isCompact = useIsCompactScreen();
  const name = formatCardName(card);
  const fullName = t("card.name", { name });
  return (
    <View style={styles.badge}>
      <Typography
        variant={isCompact ? "badge" : "lead"}
        isControl
        color={colors.panel}
        numberOfLines={1}
        ellipsizeMode="middle"
        aria-label={fullName}
      >
        {/* A UID is longer than a usual label, and would make the title bar wrap. */}
        {isCompact && !card.label ? isolateText(name, language) : fullName}
      </Typography>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      maxWidth: 160,
      paddingVertical: 6,
      paddingHorizontal: theme.spacing.gap,
      borderRadius: theme.radii.notice,
      backgroundColor: colors.text,
    },
  });
