import { analyzeCardList, readCards } from "@naqra/domain/cardList";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import FileUpIcon from "lucide-react-native/icons/file-up";
import { useMemo, useState } from "react";
import CardListPreview from "../../components/cardImport/CardListPreview.js";
import SampleCardForm from "../../components/cardImport/SampleCardForm.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import ErrorNotice from "../../components/ui/ErrorNotice.js";
import Notice from "../../components/ui/Notice.js";
import PillButton from "../../components/ui/PillButton.js";
import ProgressBar from "../../components/ui/ProgressBar.js";
import { useCardImport, useCardListPicker } from "../../hooks/queries/cardImport.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLocale } from "../../hooks/useLocale.js";

export default function ImportCardsScreen({ navigation }) {
  const { t } = useLocale();
  const picker = useCardListPicker();
  const cardImport = useCardImport();
  const [file, setFile] = useState(null);
  /** `{ layout }` or `{ errorCode }`, once a sample card is known. */
  const [analysis, setAnalysis] = useState(null);
  const [labelColumnIndex, setLabelColumnIndex] = useState(null);
  const [summary, setSummary] = useState(null);
  useKeepAwake();

  const layout = analysis?.layout;
  const errorCode = file?.errorCode ?? analysis?.errorCode;
  const cardList = useMemo(
    () => layout && readCards(layout, labelColumnIndex),
    [layout, labelColumnIndex],
  );
  const cardCount = cardList?.cards.length ?? 0;

  function pickFile() {
    picker.runAction(undefined, (pickedFile) => {
      if (!pickedFile) return;
      setFile(pickedFile);
      setAnalysis(null);
    });
  }

  function analyzeFile(sampleUid) {
    const newAnalysis = analyzeCardList({ text: file.text, sampleUid });
    setAnalysis(newAnalysis);
    setLabelColumnIndex(newAnalysis.layout?.labelColumns[0]?.columnIndex ?? null);
  }

  if (summary) {
    return (
      <ScreenLayout
        title={t("cardImport.title")}
        footer={<PillButton label={t("common.done")} onPress={navigation.goBack} />}
      >
        <EmptyNotice
          icon={CircleCheckIcon}
          title={t("register.count", { count: summary.createdCount })}
          message={t("cardImport.skipped", { total: summary.duplicateCount })}
        />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={cardImport.error} />
      {cardImport.isPending && (
        <ProgressBar
          label={t("cardImport.progress", { sent: cardImport.sentCount, total: cardCount })}
          value={cardImport.sentCount}
          max={cardCount}
        />
      )}
      {cardCount > 0 ? (
        <PillButton
          label={t("cardImport.submit", { count: cardCount })}
          isLoading={cardImport.isPending}
          onPress={() => cardImport.runAction(cardList.cards, setSummary)}
        />
      ) : (
        <PillButton
          variant={file ? "outline" : "primary"}
          icon={FileUpIcon}
          label={file ? t("cardImport.pickAnother") : t("cardImport.pick")}
          isLoading={picker.isPending}
          onPress={pickFile}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title={t("cardImport.title")} subtitle={file?.name} footer={footer}>
      {!file && (
        <EmptyNotice
          icon={FileUpIcon}
          title={t("cardImport.intro")}
          message={t("cardImport.introHint")}
        />
      )}
      {errorCode && <Notice tone="danger" message={t(`cardImport.errors.${errorCode}`)} />}
      {file && !file.errorCode && !layout && <SampleCardForm onUid={analyzeFile} />}
      {layout && (
        <CardListPreview
          {...cardList}
          labelColumns={layout.labelColumns}
          labelColumnIndex={labelColumnIndex}
          onLabelColumnChange={setLabelColumnIndex}
        />
      )}
    </ScreenLayout>
  );
}
