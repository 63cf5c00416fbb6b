import DownloadIcon from "lucide-react-native/icons/download";
import ValueRow from "../../components/lists/ValueRow.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";

export default function UpdateRequiredScreen({ appVersion, minimumAppVersion }) {
  const { t } = useLocale();
  const venue = useVenue();
  return (
    <ScreenLayout title={t("app.name")} subtitle={venue?.name}>
      <EmptyNotice icon={DownloadIcon} title={t("update.title")} message={t("update.message")} />
      <Panel hasRows>
        <ValueRow label={t("update.installedVersion")} value={appVersion} />
        <ValueRow label={t("update.minimumVersion")} value={minimumAppVersion} />
      </Panel>
      <Notice tone="primary" message={t("update.queueSent")} />
    </ScreenLayout>
  );
}
