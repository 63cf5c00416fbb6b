import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useTheme } from "../../hooks/useTheme.js";
import PillButton from "./PillButton.js";
import Typography from "./Typography.js";

export default function EmptyNotice({ icon: Icon, title, message, actionLabel, onAction }) {
  const { colors, styles } = useTheme(createStyles);
  const isCompact = useIsCompactScreen();
  return (
    <View style={[styles.notice, isCompact && styles.compact]}>
      <View style={styles.iconCircle}>
        <Icon size={32} color={colors.secondary} />
      </View>
      <Typography variant="lead" isCentered>
        {title}
      </Typography>
      {message && (
        <Typography color={colors.secondary} isCentered>
          {message}
        </Typography>
      )}
      {onAction && (
        <PillButton variant="tint" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    notice: {
      alignItems: "center",
      gap: theme.spacing.tight,
      paddingVertical: 32,
      paddingHorizontal: theme.spacing.screen,
    },
    compact: { paddingVertical: theme.spacing.tight, paddingHorizontal: 0 },
    iconCircle: { padding: 20, borderRadius: theme.radii.round, backgroundColor: colors.muted },
    action: { minWidth: 160, marginTop: theme.spacing.tight },
  });
