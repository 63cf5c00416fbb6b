import { toSearchKey } from "@naqra/domain/text";
import CheckIcon from "lucide-react-native/icons/check";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import ListRow from "./ListRow.js";
import RecordList from "./RecordList.js";
import TextField from "./TextField.js";
import Touchable from "./Touchable.js";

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
  const { colors } = useTheme();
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
        <Touchable
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onSelect(option.value)}
        >
          <ListRow
            title={option.label}
            subtitle={option.subtitle}
            endElement={option.value === value && <CheckIcon size={20} color={colors.accent} />}
          />
        </Touchable>
      )}
    />
  );
}
