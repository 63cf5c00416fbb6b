import CheckIcon from "lucide-react-native/icons/check";
import { useTheme } from "../../hooks/useTheme.js";
import Touchable from "../ui/Touchable.js";
import ListRow from "./ListRow.js";

/** One of a list of exclusive options. */
export default function OptionRow({ option: { label, subtitle }, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={subtitle ? undefined : label}
      actionKey={label}
      onPress={onPress}
    >
      <ListRow
        title={label}
        subtitle={subtitle}
        endElement={isSelected && <CheckIcon size={20} color={colors.accent} />}
      />
    </Touchable>
  );
}
