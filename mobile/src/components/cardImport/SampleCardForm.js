import { zodResolver } from "@hookform/resolvers/zod";
import { registrableUidSchema } from "@naqra/domain/schemas/fields";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useLocale } from "../../hooks/useLocale.js";
import FormField from "../fields/FormField.js";
import CardPrompt from "../reader/CardPrompt.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

const formSchema = z.object({ uid: registrableUidSchema });

/** Asks for one card of the batch, by a tap or by its UID. */
export default function SampleCardForm({ defaultUid, onUid }) {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { uid: defaultUid ?? "" },
  });
  const submitForm = handleSubmit(({ uid }) => onUid(uid));

  return (
    <Panel>
      <Typography>{t("cardImport.sampleHint")}</Typography>
      <CardPrompt isCompact title={t("cardImport.tapSample")} onCard={onUid} />
      <FormField
        control={control}
        name="uid"
        label={t("cardImport.typeSample")}
        errorText={t("validation.uid")}
        isLtr
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <PillButton variant="tint" label={t("cardImport.useSample")} onPress={submitForm} />
    </Panel>
  );
}
