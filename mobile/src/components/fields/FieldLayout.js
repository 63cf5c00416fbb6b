import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import Typography from "../ui/Typography.js";

/** Shows `label` above a form control, and `errorText`, or else `hint`, below it. */
export default function FieldLayout({ label, isLabelHidden, hint, errorText, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Typography variant="label">{label}</Typography>}
      {children}
      {errorText && (
        <Typography variant="badge" role="alert" color={colors.danger}>
          {errorText}
        </Typography>
      )}
      {!errorText && hint && <Typography variant="caption">{hint}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
