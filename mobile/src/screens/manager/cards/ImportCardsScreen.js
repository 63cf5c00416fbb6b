import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import FileUpIcon from "lucide-react-native/icons/file-up";
import { useState } from "react";
import CardListPreview from "../../../components/cardImport/CardListPreview.js";
import SampleCardForm from "../../../components/cardImport/SampleCardForm.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import EmptyNotice from "../../../components/ui/EmptyNotice.js";
import ErrorNotice from "../../../components/ui/ErrorNotice.js";
import Notice from "../../../components/ui/Notice.js";
import PillButton from "../../../components/ui/PillButton.js";
import ProgressBar from "../../../components/ui/ProgressBar.js";
import { useCardListPreview, useCardListWrite } from "../../../hooks/queries/cardImport.js";
import { useCardListPicker } from "../../../hooks/useCardListPicker.js";
import { useKeepAwake } from "../../../hooks/useKeepAwake.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToast } from "../../../hooks/useToast.js";

/** The errors that another sample card can resolve. */
const SAMPLE_ERROR_CODES = ["sample_not_found", "ambiguous_sample"];

export default function ImportCardsScreen({ navigation }) {
  const { t } = useLocale();
  const showToast = useToast();
  const picker = useCardListPicker();
  const previewAction = useCardListPreview();
  const writeAction = useCardListWrite();
  const [file, setFile] = useState(null);
  const [preview, setPreview] = useState(null);
  const [summary, setSummary] = useState(null);
  useKeepAwake();

  const plan = preview?.plan;
  const fileError = preview?.cardList.errors.find(({ lineNumber }) => lineNumber === null);
  const errorCode = file?.errorCode ?? fileError?.code;

  function clearPreview() {
    setPreview(null);
    previewAction.clearError();
    writeAction.clearError();
  }

  function pickFile() {
    picker.runAction(undefined, (pickedFile) => {
      if (!pickedFile) return;
      setFile(pickedFile);
      clearPreview();
    });
  }

  function loadPreview(options) {
    clearPreview();
    previewAction.runAction(options, setPreview);
  }

  function reloadPreview(changedOptions) {
    loadPreview({ ...previewAction.input, ...changedOptions });
  }

  // The plan gives the counts, because a retry's responses omit what the first attempt applied.
  function importCards() {
    writeAction.runAction({ methodName: "importCards", items: plan.newCards }, () =>
      setSummary({
        title: t("register.count", { count: plan.newCards.length }),
        message:
          plan.registeredCount > 0 && t("cardImport.registered", { total: plan.registeredCount }),
      }),
    );
  }

  function updateLabels() {
    writeAction.runAction({ methodName: "updateLabels", items: plan.relabeledCards }, () => {
      showToast(t("cardImport.updated", { total: plan.relabeledCards.length }));
      setPreview({ ...preview, plan: { ...plan, relabeledCards: [] } });
    });
  }

  function deleteSpares() {
    const items = plan.unusedSpareIds;
    writeAction.runAction({ methodName: "deleteSpares", items }, (deletedCount) => {
      const remainingCount = plan.registeredCount - deletedCount;
      setSummary({
        title: t("cardImport.deleted", { total: deletedCount }),
        message: remainingCount > 0 && t("cardImport.kept", { total: remainingCount }),
      });
    });
  }

  function renderFooter() {
    if (summary) return <PillButton label={t("common.done")} onPress={navigation.goBack} />;
    if (previewAction.isPending) {
      const percent = Math.floor(previewAction.progress.fraction * 100);
      return <ProgressBar label={`${percent}%`} value={percent} max={100} />;
    }
    if (writeAction.isPending) {
      const { sentCount, input } = writeAction;
      const label = t("cardImport.progress", { sent: sentCount, total: input.items.length });
      return <ProgressBar label={label} value={sentCount} max={input.items.length} />;
    }
    if (plan?.newCards.length > 0) {
      const label = t("cardImport.submit", { count: plan.newCards.length });
      return <PillButton label={label} onPress={importCards} />;
    }
    return (
      <PillButton
        variant={file ? "outline" : "primary"}
        icon={FileUpIcon}
        label={file ? t("cardImport.pickAnother") : t("cardImport.pick")}
        isLoading={picker.isPending}
        onPress={pickFile}
      />
    );
  }

  function renderContent() {
    if (summary) return <EmptyNotice icon={CircleCheckIcon} {...summary} />;
    if (!file) {
      const message = t("cardImport.introHint");
      return <EmptyNotice icon={FileUpIcon} title={t("cardImport.intro")} message={message} />;
    }
    if (previewAction.isPending || writeAction.isPending) {
      const stage = writeAction.isPending ? "saving" : previewAction.progress.stage;
      return <EmptyNotice icon={FileUpIcon} title={t(`cardImport.stages.${stage}`)} />;
    }
    if (previewAction.error) {
      return (
        <>
          <ErrorNotice error={previewAction.error} />
          <PillButton variant="tint" label={t("common.retry")} onPress={() => reloadPreview()} />
        </>
      );
    }
    if (!preview || errorCode) {
      return (
        <>
          {errorCode && <Notice tone="danger" message={t(`cardImport.errors.${errorCode}`)} />}
          {(!errorCode || SAMPLE_ERROR_CODES.includes(errorCode)) && (
            <SampleCardForm
              defaultUid={errorCode && previewAction.input.sampleUid}
              onUid={(sampleUid) => loadPreview({ ...file.content, sampleUid })}
            />
          )}
        </>
      );
    }
    return (
      <>
        <ErrorNotice error={writeAction.error} />
        {writeAction.error && writeAction.sentCount > 0 && (
          <Notice tone="warning" message={t("cardImport.interrupted")} />
        )}
        <CardListPreview
          {...preview}
          onLabelColumnChange={(labelColumnIndex) => reloadPreview({ labelColumnIndex })}
          onUpdateLabels={updateLabels}
          onDeleteSpares={deleteSpares}
        />
      </>
    );
  }

  return (
    <ScreenLayout title={t("cardImport.title")} subtitle={file?.name} footer={renderFooter()}>
      {renderContent()}
    </ScreenLayout>
  );
}
