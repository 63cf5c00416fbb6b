import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema } from "@naqra/domain/schemas/venue";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { useForm } from "react-hook-form";
import CredentialFields from "../../components/auth/CredentialFields.js";
import SignInLayout from "../../components/auth/SignInLayout.js";
import ErrorNotice from "../../components/ui/ErrorNotice.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import { useSignIn } from "../../hooks/queries/setup.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePrivacyPolicy } from "../../hooks/usePrivacyPolicy.js";
import { useSession } from "../../hooks/useSession.js";
import { getErrorCode } from "../../lib/errors.js";

export default function SignInScreen({ navigation }) {
  const { t } = useLocale();
  const signIn = useSignIn();
  const openPrivacyPolicy = usePrivacyPolicy();
  const hasSetupDraft = useSession((session) => session.setupDraft !== null);
  const takeSetupDraft = useSession((session) => session.takeSetupDraft);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  });

  const submitForm = form.handleSubmit((credentials) =>
    signIn.runAction(credentials, () => {
      // The screen stays in the stack, where the next user could reveal the password.
      form.resetField("password");
      navigation.navigate("DeviceRole");
      const setupParams = takeSetupDraft();
      if (setupParams) navigation.navigate("StandSetup", setupParams);
    }),
  );
  const isRetry = getErrorCode(signIn.error) === "no_connection";

  return (
    <SignInLayout
      subtitle={t("signIn.subtitle")}
      footer={
        <PillButton
          variant="tint"
          icon={ShieldCheckIcon}
          label={t("signIn.privacyPolicy")}
          onPress={openPrivacyPolicy}
        />
      }
    >
      {hasSetupDraft && <Notice message={t("signIn.setupKept")} />}
      <CredentialFields form={form} onSubmitEditing={submitForm} />
      <ErrorNotice error={signIn.error} />
      <PillButton
        label={isRetry ? t("common.retry") : t("signIn.submit")}
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <PillButton
        variant="outline"
        label={t("signIn.usePairingCode")}
        onPress={() => navigation.navigate("PairingCodeEntry")}
      />
    </SignInLayout>
  );
}
