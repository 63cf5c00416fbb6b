import { zodResolver } from "@hookform/resolvers/zod";
import { pairingCodeSchema } from "@naqra/domain/schemas/fields";
import { useForm } from "react-hook-form";
import { z } from "zod";
import SignInLayout from "../../components/auth/SignInLayout.js";
import FormField from "../../components/fields/FormField.js";
import ErrorNotice from "../../components/ui/ErrorNotice.js";
import PillButton from "../../components/ui/PillButton.js";
import { usePairingCodeEntry } from "../../hooks/queries/pairing.js";
import { useLocale } from "../../hooks/useLocale.js";

const formSchema = z.object({ code: pairingCodeSchema });

export default function PairingCodeEntryScreen({ navigation }) {
  const { t } = useLocale();
  const codeEntry = usePairingCodeEntry();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });

  const submitForm = handleSubmit(({ code }) =>
    codeEntry.runAction(code, ({ role, stand }) => {
      if (!stand) navigation.navigate("StandSetup", { role, stand: null, pairingCode: code });
    }),
  );

  return (
    <SignInLayout subtitle={t("signIn.pairingSubtitle")}>
      <FormField
        control={control}
        name="code"
        label={t("signIn.pairingCode")}
        errorText={t("validation.pairingCode")}
        isLtr
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={codeEntry.error} />
      <PillButton label={t("signIn.pair")} isLoading={codeEntry.isPending} onPress={submitForm} />
      <PillButton
        variant="outline"
        label={t("common.back")}
        isDisabled={codeEntry.isPending}
        onPress={navigation.goBack}
      />
    </SignInLayout>
  );
}
