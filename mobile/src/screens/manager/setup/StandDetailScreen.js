import { standSettingsSchema } from "@naqra/domain/schemas/venue";
import ArchiveIcon from "lucide-react-native/icons/archive";
import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";
import HandCoinsIcon from "lucide-react-native/icons/hand-coins";
import NameField from "../../../components/fields/NameField.js";
import ListRow from "../../../components/lists/ListRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import CommissionField from "../../../components/stands/CommissionField.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useStaff } from "../../../hooks/queries/staff.js";
import { useStandUpdate } from "../../../hooks/queries/stands.js";
import { useArchiveConfirmation } from "../../../hooks/useArchiveConfirmation.js";
import { useEditForm } from "../../../hooks/useEditForm.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { commissionTextSchema, formatPercent } from "../../../utils/percent.js";

const formSchema = standSettingsSchema.extend({ commissionBasisPoints: commissionTextSchema });

/** Its staff identify a stand that has the same name as another. */
function SharedNameNotice({ standId }) {
  const { t } = useLocale();
  const { joinParts } = useFormatters();
  const staff = useStaff().data?.filter((staffMember) => staffMember.standId === standId);
  if (!staff) return null;
  return (
    <Notice
      message={t("stands.sharedName", { names: joinParts(...staff.map(({ name }) => name)) })}
    />
  );
}

export default function StandDetailScreen({ navigation, route }) {
  const { stand } = route.params;
  const { id, name, displayName, archived, commissionBasisPoints } = stand;
  const { t } = useLocale();
  const confirmArchiving = useArchiveConfirmation();
  const update = useStandUpdate(id);
  const { form, handleSaved, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { name, commissionBasisPoints: formatPercent(commissionBasisPoints) },
    action: update,
  });
  const isSelling = stand.kind !== "entrance";

  async function toggleArchived() {
    if (archived || (await confirmArchiving([stand]))) {
      update.runAction({ archived: !archived }, handleSaved);
    }
  }

  return (
    <ScreenLayout
      title={displayName}
      subtitle={archived && t("archive.archived")}
      footer={<PillButton {...saveButtonProps} />}
    >
      {displayName !== name && <SharedNameNotice standId={id} />}
      <Panel>
        <NameField
          control={form.control}
          label={isSelling ? t("stands.name") : t("newEntrance.name")}
        />
        {isSelling && (
          <CommissionField
            control={form.control}
            name="commissionBasisPoints"
            hint={t("stands.commissionHint")}
          />
        )}
      </Panel>
      {isSelling && (
        <Panel hasRows>
          <ListRow
            icon={HandCoinsIcon}
            title={t("statement.title")}
            onPress={() => navigation.navigate("Statement", { standId: id })}
          />
        </Panel>
      )}
      <PillButton
        variant={archived ? "tint" : "dangerOutline"}
        icon={archived ? ArchiveRestoreIcon : ArchiveIcon}
        label={archived ? t("archive.restore") : t("archive.action")}
        // This action leaves the screen, which would discard the form's changes.
        isDisabled={form.formState.isDirty || update.isPending}
        onPress={toggleArchived}
      />
    </ScreenLayout>
  );
}
