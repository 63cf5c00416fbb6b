import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";

/** Points towards the end side, where the next screen comes from. */
export default function Chevron({ color }) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  const Icon = isRtl ? ChevronLeftIcon : ChevronRightIcon;
  return <Icon size={18} color={color ?? colors.secondary} />;
}
