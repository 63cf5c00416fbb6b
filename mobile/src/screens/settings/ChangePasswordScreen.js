import { zodResolver } from "@hookform/resolvers/zod";
import { MIN_PASSWORD_LENGTH } from "@naqra/domain/limits";
import { credentialsSchema, newPasswordSchema } from "@naqra/domain/schemas/venue";
import { useForm } from "react-hook-form";
import { z } from "zod";
import CredentialFields from "../../components/auth/CredentialFields.js";
import FormField from "../../components/fields/FormField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ErrorNotice from "../../components/ui/ErrorNotice.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { usePasswordChange } from "../../hooks/queries/account.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useToast } from "../../hooks/useToast.js";

const formSchema = credentialsSchema
  .extend({ newPassword: newPasswordSchema, confirmation: z.string() })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ["confirmation"],
  });

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useLocale();
  const showToast = useToast();
  const passwordChange = usePasswordChange();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "", password: "", newPassword: "", confirmation: "" },
  });
  const fieldProps = { control: form.control, isSecure: true, autoComplete: "new-password" };

  const submitForm = form.handleSubmit((values) =>
    passwordChange.runAction(values, () => {
      showToast(t("password.changed"));
      navigation.goBack();
    }),
  );

  return (
    <ScreenLayout
      title={t("password.title")}
      footer={
        <>
          <ErrorNotice error={passwordChange.error} />
          <PillButton
            label={t("common.save")}
            isLoading={passwordChange.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Panel>
        <Typography variant="caption">{t("password.hint")}</Typography>
        <CredentialFields form={form} onSubmitEditing={() => form.setFocus("newPassword")} />
        <FormField
          {...fieldProps}
          name="newPassword"
          label={t("password.new")}
          errorText={t("password.invalid", { length: MIN_PASSWORD_LENGTH })}
        />
        <FormField
          {...fieldProps}
          name="confirmation"
          label={t("password.repeat")}
          errorText={t("password.mismatch")}
        />
      </Panel>
    </ScreenLayout>
  );
}
