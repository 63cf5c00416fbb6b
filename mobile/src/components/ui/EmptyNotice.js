import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import PillButton from "./PillButton.js";
import Typography from "./Typography.js";

export default function EmptyNotice({ icon: Icon, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.notice}>
      <View style={styles.iconCircle}>
        <Icon size={32} color={theme.colors.secondary} />
      </View>
      <Typography variant="lead" isCentered>
        {title}
      </Typography>
      {message && (
        <Typography color={theme.colors.secondary} isCentered>
          {message}
        </Typography>
      )}
      {onAction && (
        <PillButton variant="tint" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "center",
    gap: theme.spacing.tight,
    paddingVertical: 32,
    paddingHorizontal: theme.spacing.screen,
  },
  iconCircle: { padding: 20, borderRadius: theme.radii.round, backgroundColor: theme.colors.muted },
  action: { minWidth: 160, marginTop: theme.spacing.tight },
});
