import StandSelection from "../../../components/stands/StandSelection.js";
import { useStandArchiving } from "../../../hooks/queries/stands.js";
import { useArchiveConfirmation } from "../../../hooks/useArchiveConfirmation.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToast } from "../../../hooks/useToast.js";

export default function ArchiveStandsScreen({ navigation }) {
  const { t } = useLocale();
  const showToast = useToast();
  const confirmArchiving = useArchiveConfirmation();
  const archiving = useStandArchiving();

  async function archiveStands(stands) {
    if (!(await confirmArchiving(stands))) return;
    const standIds = stands.map(({ id }) => id);
    archiving.runAction(standIds, () => {
      showToast(t("common.saved"));
      navigation.goBack();
    });
  }

  return (
    <StandSelection
      title={t("archive.many")}
      submitLabel={t("archive.action")}
      isPending={archiving.isPending}
      onSubmit={archiveStands}
    />
  );
}
