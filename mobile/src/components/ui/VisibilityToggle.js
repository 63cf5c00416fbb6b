import EyeIcon from "lucide-react-native/icons/eye";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import IconButton from "./IconButton.js";

export default function VisibilityToggle({ fieldLabel, isVisible, onChange }) {
  const { t } = useLocale();
  return (
    <IconButton
      icon={isVisible ? EyeOffIcon : EyeIcon}
      color={theme.colors.secondary}
      label={t(isVisible ? "common.hide" : "common.show", { field: fieldLabel })}
      onPress={() => onChange(!isVisible)}
    />
  );
}
