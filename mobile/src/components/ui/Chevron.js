import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";

/** Points towards the end side, where the next screen comes from. */
export default function Chevron({ color = theme.colors.secondary }) {
  const { isRtl } = useLocale();
  const Icon = isRtl ? ChevronLeftIcon : ChevronRightIcon;
  return <Icon size={18} color={color} />;
}
