import { toSearchKey } from "@naqra/domain/text";
import { useState } from "react";
import { useLocale } from "./useLocale.js";

const MIN_STAND_COUNT_FOR_SEARCH = 9;

/** `searchFieldProps` are the props of a TextField, or null when the list is short. */
export function useStandSearch(stands) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState("");
  const searchKey = toSearchKey(searchText);
  const hasSearch = searchText !== "" || stands?.length >= MIN_STAND_COUNT_FOR_SEARCH;
  return {
    isSearching: searchKey !== "",
    matchingStands: stands?.filter((stand) => toSearchKey(stand.displayName).includes(searchKey)),
    searchFieldProps: hasSearch
      ? {
          label: t("stands.search"),
          value: searchText,
          onChangeText: setSearchText,
          autoCorrect: false,
        }
      : null,
  };
}
