import ArchiveIcon from "lucide-react-native/icons/archive";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useResultNavigation } from "../../hooks/useResultNavigation.js";
import { useStand } from "../../hooks/useStand.js";

/** The home screen of a device whose stand or entrance is archived. */
export default function ArchivedScreen({ navigation }) {
  const { t } = useLocale();
  const { formatStandName } = useFormatters();
  const stand = useStand();
  const role = stand.kind === "entrance" ? "entrance" : "stand";
  useResultNavigation();

  return (
    <ScreenLayout title={formatStandName(stand.name)} offlineMessage={t("archive.offline")} hasMenu>
      <EmptyNotice
        icon={ArchiveIcon}
        title={t(`archive.deviceTitles.${role}`)}
        message={t("archive.deviceMessage")}
        actionLabel={t("statement.ownTitle")}
        onAction={role === "stand" ? () => navigation.navigate("Statement") : undefined}
      />
    </ScreenLayout>
  );
}
