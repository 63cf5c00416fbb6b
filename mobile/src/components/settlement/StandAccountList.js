import { useNavigation } from "@react-navigation/native";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import SearchField from "../fields/SearchField.js";
import SwitchRow from "../fields/SwitchRow.js";
import ListHeader from "../lists/ListHeader.js";
import RecordList from "../lists/RecordList.js";
import StandAccountRow from "./StandAccountRow.js";

function isArchivedAndPaid({ archived, owedMinor }) {
  return archived && owedMinor === 0;
}

/** Lists the stands of a settlement `query`. `children` scroll above them. */
export default function StandAccountList({ query, onSelectStand, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const stands = query.data?.stands;
  const search = useRecordSearch(stands, (stand) => stand.displayName);
  const { isSearching, matches: matchingStands } = search;
  const [isShowingAll, setIsShowingAll] = useState(false);
  const visibleStands = matchingStands?.filter(
    (stand) => isShowingAll || isSearching || !isArchivedAndPaid(stand),
  );

  function getEmptyProps() {
    if (isSearching) return { icon: SearchIcon, title: t("stands.noMatch") };
    if (stands?.length > 0) return { icon: HandCoinsIcon, title: t("settlement.allPaid") };
    return {
      icon: HandCoinsIcon,
      title: t("settlement.empty"),
      message: t("settlement.emptyHint"),
      actionLabel: t("days.title"),
      onAction: () => navigation.navigate("Days"),
    };
  }

  return (
    <RecordList
      query={{ ...query, data: visibleStands }}
      listHeader={
        <ListHeader>
          {children}
          {search.isSearchable && <SearchField {...search.fieldProps} />}
          {stands?.some(isArchivedAndPaid) && (
            <SwitchRow
              title={t("settlement.showArchived")}
              value={isShowingAll}
              onChange={setIsShowingAll}
            />
          )}
        </ListHeader>
      }
      renderRecord={(stand) => (
        <StandAccountRow stand={stand} onPress={() => onSelectStand(stand)} />
      )}
      emptyProps={getEmptyProps()}
    />
  );
}
