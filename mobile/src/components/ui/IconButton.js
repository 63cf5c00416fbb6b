import { StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTheme } from "../../hooks/useTheme.js";
import { selectStyles } from "./selectStyles.js";
import Touchable from "./Touchable.js";

export default function IconButton({ icon: Icon, color, isOutlined, ...touchableProps }) {
  const { colors, styles } = useTheme(createStyles);
  return (
    <Touchable {...touchableProps} style={selectStyles(styles, "button", { outlined: isOutlined })}>
      <Icon size={22} color={color ?? colors.text} />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      alignItems: "center",
      justifyContent: "center",
      width: theme.sizes.touchTarget,
      height: theme.sizes.touchTarget,
      borderRadius: theme.radii.round,
    },
    outlined: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.panel,
    },
  });
