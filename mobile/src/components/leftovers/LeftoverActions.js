import EraserIcon from "lucide-react-native/icons/eraser";
import Share2Icon from "lucide-react-native/icons/share-2";
import { useLeftoverSharing } from "../../hooks/queries/writeOffs.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import ButtonRow from "../ui/ButtonRow.js";
import ErrorNotice from "../ui/ErrorNotice.js";
import Notice from "../ui/Notice.js";
import PillButton from "../ui/PillButton.js";
import ProgressBar from "../ui/ProgressBar.js";

/** Shares or writes off the cards of `totals`. `writeOff` is the result of `useWriteOff`. */
export default function LeftoverActions({ before, totals, writeOff }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const requestConfirmation = useConfirmation();
  const isOffline = useQueueStatus((queueStatus) => queueStatus.isOffline);
  const sharing = useLeftoverSharing();
  const { status, error, progress, confirmedCardCount } = writeOff;

  function toTextValues({ cardCount, balanceMinor }) {
    return {
      cards: t("cards.cardCount", { count: cardCount }),
      amount: formatAmountWithSymbol(balanceMinor),
    };
  }

  async function confirmWriteOff() {
    const depositText =
      totals.depositMinor > 0 &&
      t("leftovers.confirmDeposits", { amount: formatAmountWithSymbol(totals.depositMinor) });
    const isConfirmed = await requestConfirmation({
      title: t("leftovers.confirmTitle", toTextValues(totals)),
      message: [t("leftovers.confirmMessage"), depositText].filter(Boolean).join(" "),
      confirmLabel: t("leftovers.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) writeOff.startWriteOff(before, totals);
  }

  function renderOutcome() {
    if (error?.code === "totals_changed") {
      return <Notice tone="warning" message={t("leftovers.changed")} />;
    }
    if (status !== "completed") return <ErrorNotice error={error} />;
    const { skippedCardCount } = progress;
    return (
      <>
        <Notice tone="primary" message={t("leftovers.completed", toTextValues(progress))} />
        {skippedCardCount > 0 && (
          <Notice tone="warning" message={t("leftovers.skipped", { skippedCardCount })} />
        )}
      </>
    );
  }

  if (status === "running") {
    const processedCardCount = confirmedCardCount - progress.remainingCardCount;
    return (
      <ProgressBar
        label={t("leftovers.progress", { processedCardCount, confirmedCardCount })}
        value={processedCardCount}
        max={confirmedCardCount}
      />
    );
  }
  if (status === "interrupted") {
    return (
      <>
        <Notice tone="warning" message={t("leftovers.interrupted")} />
        <PillButton label={t("leftovers.resume")} onPress={writeOff.resumeWriteOff} />
      </>
    );
  }
  return (
    <>
      {renderOutcome()}
      {totals?.cardCount > 0 && (
        <ButtonRow>
          <PillButton
            variant="outline"
            icon={Share2Icon}
            label={t("common.shareCsv")}
            isLoading={sharing.isPending}
            isDisabled={isOffline}
            onPress={() => sharing.runAction(before)}
          />
          <PillButton
            variant="dangerOutline"
            icon={EraserIcon}
            label={t("leftovers.writeOff")}
            isDisabled={isOffline || sharing.isPending}
            onPress={confirmWriteOff}
          />
        </ButtonRow>
      )}
    </>
  );
}
