import { labelSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import CardNameBadge from "../../components/cards/CardNameBadge.js";
import NameField from "../../components/fields/NameField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { useCardUpdate } from "../../hooks/queries/cards.js";
import { useEditForm } from "../../hooks/useEditForm.js";
import { useLocale } from "../../hooks/useLocale.js";

const formSchema = z.object({ holderName: labelSchema });

export default function HolderNameScreen({ route }) {
  const { card } = route.params;
  const { t } = useLocale();
  const { form, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { holderName: card.holderName ?? "" },
    action: useCardUpdate(card),
  });

  return (
    <ScreenLayout
      title={t("entrance.holder")}
      headerEnd={<CardNameBadge card={card} />}
      offlineMessage={t("errors.no_connection")}
      footer={<PillButton {...saveButtonProps} />}
    >
      <Panel>
        <NameField
          control={form.control}
          name="holderName"
          label={t("cards.holderName")}
          hint={t("cards.holderNameHint")}
          enterKeyHint="done"
        />
      </Panel>
    </ScreenLayout>
  );
}
