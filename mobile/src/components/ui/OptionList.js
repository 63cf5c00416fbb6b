import { toSearchKey } from "@naqra/domain/text";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import OptionRow from "./OptionRow.js";
import RecordList from "./RecordList.js";
import TextField from "./TextField.js";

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
  const [searchText, setSearchText] = useState("");
  const searchKey = toSearchKey(searchText);
  const matchingOptions = options?.filter(({ label, subtitle = "" }) =>
    toSearchKey(`${label} ${subtitle}`).includes(searchKey),
  );

  return (
    <RecordList
      query={{ ...query, data: matchingOptions }}
      getKey={(option) => String(option.value)}
      header={
        isSearchable && (
          <TextField
            label={t("filters.searchByName")}
            autoCorrect={false}
            enterKeyHint="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      emptyProps={{
        icon: SearchIcon,
        title: searchKey ? t("filters.noName") : t("movements.empty"),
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
