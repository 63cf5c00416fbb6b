import GuestLanguage from "../../components/guest/GuestLanguage.js";
import TermsForm from "../../components/guest/TermsForm.js";
import { useEntrance } from "../../hooks/useEntrance.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useToast } from "../../hooks/useToast.js";

export default function TermsScreen({ navigation, route }) {
  const { t } = useLocale();
  const showToast = useToast();
  const noticeCode = useEntrance((entrance) => entrance.noticeCode);

  function handleAnswered(card) {
    if (card.termsAnswer === "accepted") {
      navigation.replace("Payment", { type: "topup", card });
    } else {
      showToast(t("terms.declined"), "warning");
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
