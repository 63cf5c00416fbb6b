import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import IconButton from "../ui/IconButton.js";

export default function VisibilityToggle({ fieldLabel, isVisible, onChange }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  return (
    <IconButton
      icon={isVisible ? EyeOffIcon : EyeIcon}
      color={colors.secondary}
      label={t(isVisible ? "common.hide" : "common.show", { field: fieldLabel })}
      onPress={() => onChange(!isVisible)}
    />
  );
}
