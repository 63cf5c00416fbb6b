import { useStaff } from "../../hooks/queries/staff.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import FieldRow from "../fields/FieldRow.js";
import SelectField from "../fields/SelectField.js";

const CATEGORIES = ["cards", "staff", "devices", "settings", "days"];

/** `filters` is `{ category, staffId }`. */
export default function ActivityFilters({ filters, onChange }) {
  const { t } = useLocale();
  const { joinParts, formatStandName } = useFormatters();
  const { data: staff = [] } = useStaff();
  const optionsByFilter = {
    category: CATEGORIES.map((value) => ({ value, label: t(`activity.categories.${value}`) })),
    staffId: staff.map(({ id, name, standName }) => ({
      value: id,
      label: joinParts(name, formatStandName(standName)),
    })),
  };

  return (
    <FieldRow>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <SelectField
          key={name}
          label={t(`activity.filters.${name}`)}
          options={[{ value: null, label: t("common.all") }, ...options]}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </FieldRow>
  );
}
