import { difference, union, xor } from "es-toolkit";
import SquareIcon from "lucide-react-native/icons/square";
import SquareCheckIcon from "lucide-react-native/icons/square-check";
import StoreIcon from "lucide-react-native/icons/store";
import { useState } from "react";
import { useStands } from "../../hooks/queries/stands.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useRecordSearch } from "../../hooks/useRecordSearch.js";
import { useTheme } from "../../hooks/useTheme.js";
import SearchField from "../fields/SearchField.js";
import ListRow from "../lists/ListRow.js";
import RecordList from "../lists/RecordList.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import PillButton from "../ui/PillButton.js";
import Touchable from "../ui/Touchable.js";

function CheckboxRow({ title, isChecked, onPress }) {
  const { colors } = useTheme();
  const Icon = isChecked ? SquareCheckIcon : SquareIcon;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={title}
      actionKey={isChecked}
      onPress={onPress}
    >
      <ListRow
        title={title}
        endElement={<Icon size={24} color={isChecked ? colors.accent : colors.secondary} />}
      />
    </Touchable>
  );
}

/** A screen on which a manager selects selling stands. `onSubmit` takes the selected stands. */
export default function StandSelection({ title, submitLabel, isPending, onSubmit }) {
  const { t } = useLocale();
  const query = useStands();
  const stands = query.data?.filter(({ kind }) => kind !== "entrance");
  const search = useRecordSearch(stands, (stand) => stand.displayName);
  const { isSearching, matches: matchingStands } = search;
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedStands = stands?.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const matchingIds = matchingStands?.map(({ id }) => id) ?? [];
  const isAllSelected = difference(matchingIds, selectedIds).length === 0;

  return (
    <ScreenLayout
      title={title}
      subtitle={
        stands && t("stands.selected", { selected: selectedStands.length, total: stands.length })
      }
      footer={
        <PillButton
          label={submitLabel}
          isDisabled={selectedStands.length === 0}
          isLoading={isPending}
          onPress={() => onSubmit(selectedStands)}
        />
      }
      hasList
    >
      <RecordList
        query={{ ...query, data: matchingStands }}
        header={
          <>
            {search.isSearchable && <SearchField {...search.fieldProps} />}
            {matchingIds.length > 0 && (
              <PillButton
                variant="tint"
                label={isAllSelected ? t("stands.selectNone") : t("stands.selectAll")}
                onPress={() =>
                  setSelectedIds(
                    isAllSelected
                      ? difference(selectedIds, matchingIds)
                      : union(selectedIds, matchingIds),
                  )
                }
              />
            )}
          </>
        }
        renderRecord={({ id, displayName }) => (
          <CheckboxRow
            title={displayName}
            isChecked={selectedIds.includes(id)}
            onPress={() => setSelectedIds((ids) => xor(ids, [id]))}
          />
        )}
        emptyProps={{
          icon: StoreIcon,
          title: isSearching ? t("stands.noMatch") : t("stands.empty"),
        }}
      />
    </ScreenLayout>
  );
}
