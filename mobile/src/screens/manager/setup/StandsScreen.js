import ArchiveIcon from "lucide-react-native/icons/archive";
import DoorOpenIcon from "lucide-react-native/icons/door-open";
import PlusIcon from "lucide-react-native/icons/plus";
import SearchIcon from "lucide-react-native/icons/search";
import StoreIcon from "lucide-react-native/icons/store";
import { useState } from "react";
import SearchField from "../../../components/fields/SearchField.js";
import ListHeader from "../../../components/lists/ListHeader.js";
import ListRow from "../../../components/lists/ListRow.js";
import RecordList from "../../../components/lists/RecordList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ButtonRow from "../../../components/ui/ButtonRow.js";
import PillButton from "../../../components/ui/PillButton.js";
import SegmentedControl from "../../../components/ui/SegmentedControl.js";
import { useAllStands } from "../../../hooks/queries/stands.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useRecordSearch } from "../../../hooks/useRecordSearch.js";
import { formatPercent } from "../../../utils/percent.js";

export default function StandsScreen({ navigation }) {
  const { t } = useLocale();
  const query = useAllStands();
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const hasArchive = Boolean(query.data?.some(({ archived }) => archived));
  const hasArchivableStand = query.data?.some(
    ({ kind, archived }) => kind !== "entrance" && !archived,
  );
  const stands = query.data?.filter(
    ({ archived }) => archived === (hasArchive && isArchiveSelected),
  );
  const search = useRecordSearch(stands, (stand) => stand.displayName);

  function renderStand(stand) {
    const isEntrance = stand.kind === "entrance";
    return (
      <ListRow
        icon={isEntrance ? DoorOpenIcon : StoreIcon}
        title={stand.displayName}
        subtitle={
          !isEntrance &&
          t("settlement.commissionRate", {
            percent: `${formatPercent(stand.commissionBasisPoints)}%`,
          })
        }
        onPress={() => navigation.navigate("StandDetail", { stand })}
      />
    );
  }

  return (
    <ScreenLayout
      title={t("stands.title")}
      subtitle={t("stands.subtitle")}
      footer={
        <ButtonRow>
          <PillButton
            variant="outline"
            icon={PlusIcon}
            label={t("newEntrance.title")}
            onPress={() => navigation.navigate("AddEntrance")}
          />
          <PillButton
            variant="outline"
            icon={ArchiveIcon}
            label={t("archive.many")}
            isDisabled={!hasArchivableStand}
            onPress={() => navigation.navigate("ArchiveStands")}
          />
        </ButtonRow>
      }
      hasList
    >
      <RecordList
        query={{ ...query, data: search.matches }}
        listHeader={
          search.isSearchable && (
            <ListHeader>
              <SearchField {...search.fieldProps} />
            </ListHeader>
          )
        }
        header={
          hasArchive && (
            <SegmentedControl
              label={t("stands.title")}
              options={[
                { value: false, label: t("archive.active") },
                { value: true, label: t("archive.list") },
              ]}
              value={isArchiveSelected}
              onChange={setIsArchiveSelected}
            />
          )
        }
        renderRecord={renderStand}
        emptyProps={
          search.isSearching
            ? { icon: SearchIcon, title: t("stands.noMatch") }
            : {
                icon: StoreIcon,
                title: t("stands.empty"),
                message: t("pairing.explanation"),
                actionLabel: t("pairing.new"),
                onAction: () => navigation.navigate("NewPairingCode"),
              }
        }
      />
    </ScreenLayout>
  );
}
