import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema } from "@naqra/domain/schemas/venue";
import { useForm } from "react-hook-form";
import CredentialFields from "../../components/auth/CredentialFields.js";
import SignOutControl from "../../components/auth/SignOutControl.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Panel from "../../components/ui/Panel.js";
import Typography from "../../components/ui/Typography.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function SignOutScreen() {
  const { t } = useLocale();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  });

  return (
    <ScreenLayout title={t("settings.signOut")} footer={<SignOutControl credentialsForm={form} />}>
      <Panel>
        <Typography variant="caption">{t("signOut.hint")}</Typography>
        <CredentialFields form={form} />
      </Panel>
    </ScreenLayout>
  );
}
