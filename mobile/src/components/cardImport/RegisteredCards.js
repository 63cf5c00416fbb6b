import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useLocale } from "../../hooks/useLocale.js";
import { isolateText } from "../../utils/language.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** Offers the corrections for the cards of a list that are already registered. */
export default function RegisteredCards({ plan, onUpdateLabels, onDeleteSpares }) {
  const { t, language } = useLocale();
  const requestConfirmation = useConfirmation();
  const { registeredCount, relabeledCards, firstOldLabel, unusedSpareIds } = plan;
  const updateTitle = t("cardImport.updateLabels", { count: relabeledCards.length });
  const deleteTitle = t("cardImport.deleteSpares", { count: unusedSpareIds.length });

  async function confirmUpdate() {
    const formatLabel = (label) => isolateText(label ?? t("cardImport.noLabel"), language);
    const isConfirmed = await requestConfirmation({
      title: updateTitle,
      message: t("cardImport.updateMessage", {
        oldLabel: formatLabel(firstOldLabel),
        newLabel: formatLabel(relabeledCards[0].label),
      }),
      confirmLabel: t("cardImport.confirmUpdate"),
    });
    if (isConfirmed) onUpdateLabels();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: deleteTitle,
      message: t("cardImport.deleteMessage"),
      confirmLabel: t("cardImport.confirmDelete"),
      isDestructive: true,
    });
    if (isConfirmed) onDeleteSpares();
  }

  return (
    <Panel title={t("cardImport.registered", { total: registeredCount })}>
      <Typography variant="caption">{t("cardImport.registeredHint")}</Typography>
      {relabeledCards.length > 0 && (
        <PillButton variant="tint" label={updateTitle} onPress={confirmUpdate} />
      )}
      {unusedSpareIds.length > 0 && (
        <PillButton variant="dangerOutline" label={deleteTitle} onPress={confirmDeletion} />
      )}
    </Panel>
  );
}
