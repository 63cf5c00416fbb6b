import GuestLanguage from "../../components/guest/GuestLanguage.js";
import TermsForm from "../../components/guest/TermsForm.js";
import { useEntrance } from "../../hooks/useEntrance.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useToast } from "../../hooks/useToast.js";

export default function TermsScreen({ navigation, route }) {
  const { t } = useLocale();
  const showToast = useToast();
  const noticeCode = useEntrance((entrance) => entrance.noticeCode);

  function handleAnswered({ card, termsAnswer, termsLang, isRecorded }) {
    if (termsAnswer === "accepted") {
      const acceptedTermsLang = isRecorded ? undefined : termsLang;
      navigation.replace("Payment", { type: "topup", card, acceptedTermsLang });
    } else {
      showToast(isRecorded ? t("terms.declined") : t("terms.declineNotSaved"), "warning");
      navigation.goBack();
    }
  }

  return (
    <GuestLanguage initialLanguage="ar">
      {(toggleLanguage) => (
        <TermsForm
          card={route.params.card}
          staffWarning={noticeCode && t(`entrance.notices.${noticeCode}`)}
          onToggleLanguage={toggleLanguage}
          onAnswered={handleAnswered}
        />
      )}
    </GuestLanguage>
  );
}
