import { toSearchKey } from "@naqra/domain/text";
import { useState } from "react";

const MIN_SEARCHABLE_RECORD_COUNT = 9;

/**
 * Filters `records` by `getSearchText(record)`. `matches` is undefined while `records` is.
 * `fieldProps` are for a SearchField, which a list shows while `isSearchable` is true.
 */
export function useRecordSearch(records, getSearchText) {
  const [searchText, setSearchText] = useState("");
  const searchKey = toSearchKey(searchText);
  return {
    matches: records?.filter((record) => toSearchKey(getSearchText(record)).includes(searchKey)),
    isSearchable: searchText !== "" || records?.length >= MIN_SEARCHABLE_RECORD_COUNT,
    isSearching: searchKey !== "",
    fieldProps: { value: searchText, onChangeText: setSearchText },
  };
}
