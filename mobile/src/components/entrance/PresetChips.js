import ButtonRow from "../ui/ButtonRow.js";
import PillButton from "../ui/PillButton.js";

/** Each of `presets` has a `label`. `onSelect` receives the index of the pressed one. */
export default function PresetChips({ presets, selectedIndex, isDisabled, onSelect }) {
  return (
    <ButtonRow>
      {presets.map(({ label }, index) => (
        <PillButton
          key={index}
          variant={index === selectedIndex ? "tint" : "outline"}
          label={label}
          isDisabled={isDisabled}
          onPress={() => onSelect(index)}
        />
      ))}
    </ButtonRow>
  );
}
