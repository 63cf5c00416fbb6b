import { MAX_TERMS_LENGTH } from "@naqra/domain/limits";
import { venueSettingsSchema } from "@naqra/domain/schemas/venue";
import FormField from "../../components/fields/FormField.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import { useVenueUpdate } from "../../hooks/queries/venue.js";
import { useEditForm } from "../../hooks/useEditForm.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";

const formSchema = venueSettingsSchema.pick({ termsAr: true, termsEn: true });

export default function TermsSettingsScreen() {
  const { t } = useLocale();
  const { termsAr, termsEn } = useVenue();
  const { form, saveButtonProps } = useEditForm({
    schema: formSchema,
    defaultValues: { termsAr, termsEn },
    action: useVenueUpdate(),
  });
  const fieldProps = {
    control: form.control,
    errorText: t("validation.terms"),
    maxLength: MAX_TERMS_LENGTH,
    multiline: true,
  };

  return (
    <ScreenLayout title={t("terms.title")} footer={<PillButton {...saveButtonProps} />}>
      <Notice message={t("termsSettings.fixedPart")} />
      <FormField {...fieldProps} name="termsAr" label={t("settingNames.termsAr")} />
      <FormField {...fieldProps} name="termsEn" label={t("settingNames.termsEn")} isLtr />
    </ScreenLayout>
  );
}
