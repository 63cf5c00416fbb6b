import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { RANGE_PRESETS } from "../../utils/dateRange.js";
import DateField from "../fields/DateField.js";
import SelectField from "../fields/SelectField.js";

const PRESET_NAMES = [...Object.keys(RANGE_PRESETS), "custom"];

/** `range` has the `from` and `to` of `selection`, and is undefined until they are known. */
export default function DateRangeField({ selection, range, onChange }) {
  const { t } = useLocale();
  const { formatDate } = useFormatters();
  const today = useBusinessDate();
  const { preset, from, to } = selection;
  const isCustom = preset === "custom";

  function selectPreset(newPreset) {
    if (newPreset !== "custom") onChange({ preset: newPreset });
    else if (!isCustom) {
      onChange({ preset: newPreset, from: range?.from ?? today, to: range?.to ?? today });
    }
  }

  function describeRange() {
    if (!range || isCustom) return undefined;
    if (range.from === range.to) return formatDate(range.from);
    return t("dateRange.range", { from: formatDate(range.from), to: formatDate(range.to) });
  }

  return (
    <>
      <SelectField
        label={t("dateRange.label")}
        hint={describeRange()}
        options={PRESET_NAMES.map((value) => ({ value, label: t(`dateRange.presets.${value}`) }))}
        value={preset}
        onChange={selectPreset}
      />
      {isCustom && (
        <>
          <DateField
            label={t("dateRange.from")}
            value={from}
            onChange={(date) => onChange({ preset, from: date, to: date > to ? date : to })}
          />
          <DateField
            label={t("dateRange.to")}
            value={to}
            onChange={(date) => onChange({ preset, from: date < from ? date : from, to: date })}
          />
        </>
      )}
    </>
  );
}
