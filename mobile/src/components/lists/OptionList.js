import SearchIcon from "lucide-react-native/icons/search";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import SearchField from "../fields/SearchField.js";
import OptionRow from "./OptionRow.js";
import RecordList from "./RecordList.js";

const STATIC_QUERY = { refetch: () => {} };

/**
 * A full-screen list of `options`, each `{ value, label, subtitle }`. `query` is the query that
 * they derive from, and `options` is undefined until it has data.
 */
export default function OptionList({
  query = STATIC_QUERY,
  options,
  value,
  isSearchable,
  onSelect,
}) {
  const { t } = useLocale();
  const search = useRecordSearch(options, ({ label, subtitle = "" }) => `${label} ${subtitle}`);

  return (
    <RecordList
      query={{ ...query, data: search.matches }}
      getKey={(option) => String(option.value)}
      header={isSearchable && <SearchField {...search.fieldProps} />}
      emptyProps={{
        icon: SearchIcon,
        title: search.isSearching ? t("filters.noName") : t("movements.empty"),
      }}
      renderRecord={(option) => (
        <OptionRow
          option={option}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      )}
    />
  );
}
