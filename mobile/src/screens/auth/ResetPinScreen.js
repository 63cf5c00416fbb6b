import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema } from "@naqra/domain/schemas/venue";
import { useForm } from "react-hook-form";
import CredentialFields from "../../components/auth/CredentialFields.js";
import NewPinFields from "../../components/auth/NewPinFields.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import ErrorNotice from "../../components/ui/ErrorNotice.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { useManagerPinReset } from "../../hooks/queries/account.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePinLock } from "../../hooks/usePinLock.js";
import { useToast } from "../../hooks/useToast.js";
import { createPinFormSchema, EMPTY_PIN_VALUES } from "../../utils/createPinFormSchema.js";

const formSchema = createPinFormSchema(credentialsSchema.shape);

export default function ResetPinScreen({ navigation, route }) {
  const { staffMember } = route.params;
  const { t } = useLocale();
  const showToast = useToast();
  const pinReset = useManagerPinReset(staffMember.id);
  const { clearLockout } = usePinLock();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...EMPTY_PIN_VALUES, email: "", password: "" },
  });

  const submitForm = form.handleSubmit((values) =>
    pinReset.runAction(values, () => {
      clearLockout();
      showToast(t("pin.resetDone"));
      navigation.goBack();
    }),
  );

  return (
    <ScreenLayout
      title={t("pin.resetTitle")}
      subtitle={staffMember.name}
      footer={
        <>
          <ErrorNotice error={pinReset.error} />
          <PillButton
            label={t("common.save")}
            isLoading={pinReset.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Panel>
        <Typography variant="caption">{t("pin.resetHint")}</Typography>
        <CredentialFields form={form} onSubmitEditing={() => form.setFocus("pin")} />
        <NewPinFields control={form.control} />
      </Panel>
    </ScreenLayout>
  );
}
