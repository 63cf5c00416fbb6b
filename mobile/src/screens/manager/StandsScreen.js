import DoorOpenIcon from "lucide-react-native/icons/door-open";
import PlusIcon from "lucide-react-native/icons/plus";
import StoreIcon from "lucide-react-native/icons/store";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ListRow from "../../components/ui/ListRow.js";
import PillButton from "../../components/ui/PillButton.js";
import RecordList from "../../components/ui/RecordList.js";
import { useStands } from "../../hooks/queries/stands.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatPercent } from "../../utils/percent.js";

export default function StandsScreen({ navigation }) {
  const { t } = useLocale();
  const query = useStands();

  function renderStand(stand) {
    const isEntrance = stand.kind === "entrance";
    return (
      <ListRow
        icon={isEntrance ? DoorOpenIcon : StoreIcon}
        title={stand.name}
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
        <PillButton
          variant="outline"
          icon={PlusIcon}
          label={t("newEntrance.title")}
          onPress={() => navigation.navigate("AddEntrance")}
        />
      }
      hasList
    >
      <RecordList
        query={query}
        renderRecord={renderStand}
        emptyProps={{
          icon: StoreIcon,
          title: t("stands.empty"),
          message: t("pairing.explanation"),
          actionLabel: t("pairing.new"),
          onAction: () => navigation.navigate("NewPairingCode"),
        }}
      />
    </ScreenLayout>
  );
}
