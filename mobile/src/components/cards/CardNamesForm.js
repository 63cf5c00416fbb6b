import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_LABEL_LENGTH } from "@naqra/domain/limits";
import { labelSchema } from "@naqra/domain/schemas/fields";
import { pickBy } from "es-toolkit";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useCardUpdate } from "../../hooks/queries/cards.js";
import { useDiscardGuard } from "../../hooks/useDiscardGuard.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useToast } from "../../hooks/useToast.js";
import FormField from "../fields/FormField.js";
import NameField from "../fields/NameField.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";

const formSchema = z.object({ label: labelSchema, holderName: labelSchema });

/** Edits the printed label and the holder name of a card. */
export default function CardNamesForm({ card }) {
  const { t } = useLocale();
  const showToast = useToast();
  const cardUpdate = useCardUpdate(card);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(formSchema),
    values: { label: card.label ?? "", holderName: card.holderName ?? "" },
  });
  const submitForm = handleSubmit((values) => {
    const changes = pickBy(values, (_value, name) => dirtyFields[name]);
    cardUpdate.runAction(changes, () => showToast(t("common.saved")));
  });
  useDiscardGuard(isDirty);

  return (
    <Panel>
      <FormField
        control={control}
        name="label"
        label={t("cards.label")}
        hint={t("cards.uid", { uid: card.uid })}
        errorText={t("validation.name")}
        maxLength={MAX_LABEL_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <NameField
        control={control}
        name="holderName"
        label={t("cards.holderName")}
        hint={t("cards.holderNameHint")}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isDirty && (
        <PillButton
          variant="tint"
          label={t("common.save")}
          isLoading={cardUpdate.isPending}
          onPress={submitForm}
        />
      )}
    </Panel>
  );
}
