import { StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import { selectStyles } from "./selectStyles.js";
import Touchable from "./Touchable.js";

export default function IconButton({
  icon: Icon,
  color = theme.colors.text,
  isOutlined,
  ...touchableProps
}) {
  return (
    <Touchable {...touchableProps} style={selectStyles(styles, "button", { outlined: isOutlined })}>
      <Icon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    borderRadius: theme.radii.round,
  },
  outlined: {
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.panel,
  },
});
