import { useState } from "react";
import CardOverview from "../../components/cards/CardOverview.js";
import CardPrompt from "../../components/reader/CardPrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import { useCardLookup, useCardRefresh } from "../../hooks/queries/cards.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function CheckCardScreen({ route }) {
  const { t } = useLocale();
  const [uid, setUid] = useState(route.params?.uid ?? null);
  const lookup = useCardLookup(uid);
  const refreshCard = useCardRefresh();

  function checkCard(tappedUid) {
    setUid(tappedUid);
    refreshCard(tappedUid);
  }

  return (
    <ScreenLayout title={t("checkCard.title")} subtitle={t("checkCard.subtitle")}>
      <CardPrompt
        title={uid ? t("reader.tapAnother") : t("reader.tapCard")}
        sessionMessage={t("checkCard.title")}
        isCompact={Boolean(uid)}
        startsSession={!uid}
        onCard={checkCard}
        onReadError={() => setUid(null)}
      />
      {uid && <CardOverview lookup={lookup} />}
    </ScreenLayout>
  );
}
