import { useLocale } from "../../hooks/useLocale.js";
import FormField from "../fields/FormField.js";

export default function CredentialFields({ form, onSubmitEditing }) {
  const { t } = useLocale();
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={t("signIn.email")}
        errorText={t("validation.email")}
        isLtr
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label={t("signIn.password")}
        errorText={t("validation.password")}
        isSecure
        autoComplete="current-password"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
