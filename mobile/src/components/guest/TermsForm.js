import { APPROVED } from "@naqra/domain/cardChecks";
import { useTermsAnswer } from "../../hooks/queries/cards.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useTopupCheck } from "../../hooks/useTopupCheck.js";
import { useVenue } from "../../hooks/useVenue.js";
import { isolateText } from "../../utils/language.js";
import CardNameBadge from "../cards/CardNameBadge.js";
import FieldRow from "../fields/FieldRow.js";
import ScreenLayout from "../shell/ScreenLayout.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import LanguageControl from "../ui/LanguageControl.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";
import TermsSummary from "./TermsSummary.js";

/** Renders in the guest's language, except `staffWarning`, which is already translated. */
export default function TermsForm({ card, staffWarning, onToggleLanguage, onAnswered }) {
  const { t, language } = useLocale();
  const venue = useVenue();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const { runAction, isPending, error, input } = useTermsAnswer(card);
  const evaluateAnyTopup = useTopupCheck();
  const canAnswer = evaluateAnyTopup({ card, isOffline }) === APPROVED;

  function getButtonProps(termsAnswer) {
    return {
      isDisabled: isPending || !canAnswer,
      isLoading: isPending && input.termsAnswer === termsAnswer,
      onPress: () => runAction({ termsAnswer, termsLang: language }, onAnswered),
    };
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <FieldRow>
        <PillButton
          variant="outline"
          isLarge
          label={t("terms.decline")}
          {...getButtonProps("declined")}
        />
        <PillButton label={t("terms.accept")} {...getButtonProps("accepted")} />
      </FieldRow>
    </>
  );

  return (
    <ScreenLayout
      title={t("terms.title")}
      subtitle={venue.name}
      headerEnd={<CardNameBadge card={card} />}
      offlineMessage={canAnswer ? t("terms.offline") : t("terms.needsConnection")}
      footer={footer}
    >
      {staffWarning && <Notice tone="warning" message={isolateText(staffWarning, language)} />}
      <LanguageControl onToggle={onToggleLanguage} />
      <TermsSummary />
      <Panel>
        <Typography>{language === "ar" ? venue.termsAr : venue.termsEn}</Typography>
      </Panel>
    </ScreenLayout>
  );
}
