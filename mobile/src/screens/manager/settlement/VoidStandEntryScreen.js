import { reasonSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import ReasonField from "../../../components/fields/ReasonField.js";
import ListRow from "../../../components/lists/ListRow.js";
import StandEntryRow from "../../../components/settlement/StandEntryRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ErrorNotice from "../../../components/ui/ErrorNotice.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useStandEntryVoid } from "../../../hooks/queries/settlement.js";
import { useEditForm } from "../../../hooks/useEditForm.js";
import { useLocale } from "../../../hooks/useLocale.js";

const formSchema = z.object({ reason: reasonSchema });

export default function VoidStandEntryScreen({ route }) {
  const { entry, stand } = route.params;
  const { t } = useLocale();
  const action = useStandEntryVoid(entry.id);
  const { form, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { reason: "" },
    action,
  });

  return (
    <ScreenLayout
      title={t(`standEntry.types.${entry.type}`)}
      footer={
        <>
          <ErrorNotice error={action.error} />
          <PillButton {...saveButtonProps} variant="danger" label={t("standEntry.void")} />
        </>
      }
    >
      <Panel hasRows>
        <ListRow title={stand.displayName} />
        <StandEntryRow entry={entry} />
      </Panel>
      <Panel>
        <ReasonField
          control={form.control}
          label={t("standEntry.voidReason")}
          hint={t("standEntry.voidHint")}
        />
      </Panel>
      {entry.isFromDayCash && <Notice message={t("standEntry.voidReturnsCash")} />}
    </ScreenLayout>
  );
}
