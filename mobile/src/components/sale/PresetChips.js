import ButtonRow from "../ui/ButtonRow.js";
import PillButton from "../ui/PillButton.js";

/** Each of `presets` is `{ label, amountMinor }`. */
export default function PresetChips({ presets, amountMinor, onSelect }) {
  return (
    <ButtonRow>
      {presets.map((preset) => (
        <PillButton
          key={preset.label}
          variant={preset.amountMinor === amountMinor ? "tint" : "outline"}
          label={preset.label}
          onPress={() => onSelect(preset.amountMinor)}
        />
      ))}
    </ButtonRow>
  );
}
