import { APPROVED, getPaidBalanceMinor } from "@naqra/domain/cardChecks";
import { evaluateReturn, isUnusedSpare } from "@naqra/domain/cardLifecycle";
import { formatCardName } from "@naqra/domain/uid";
import GiftIcon from "lucide-react-native/icons/gift";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useCardDeletion, useFoundCardReturn } from "../../hooks/queries/cardInventory.js";
import { useBusinessDate } from "../../hooks/useBusinessDate.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useToast } from "../../hooks/useToast.js";
import { useVenue } from "../../hooks/useVenue.js";
import ListRow from "../lists/ListRow.js";
import ReasonForm from "../movements/ReasonForm.js";
import Panel from "../ui/Panel.js";

function ActionRow(rowProps) {
  return (
    <Panel hasRows>
      <ListRow {...rowProps} />
    </Panel>
  );
}

function PromoRevocation({ card }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const showToast = useToast();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const amount = formatAmountWithSymbol(card.promoMinor);

  if (!isFormOpen) {
    return (
      <ActionRow
        icon={GiftIcon}
        tone="warning"
        title={t("cards.revoke")}
        onPress={() => setIsFormOpen(true)}
      />
    );
  }
  return (
    <ReasonForm
      operationFields={{ type: "promo_revoke", cardUid: card.uid, amountMinor: card.promoMinor }}
      description={t("cards.revokeMessage", { amount })}
      confirmLabel={t("cards.revokeConfirm")}
      onBooked={() => showToast(t("freeCredit.booked.promo_revoke", { amount }))}
      onCancel={() => setIsFormOpen(false)}
    />
  );
}

function FoundCardReturn({ card, onReturned }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const { runAction, isPending } = useFoundCardReturn();
  const isReturnable = evaluateReturn({ card, role: "manager", venue, businessDate }) === APPROVED;

  function describeAmount(textKey, amountMinor) {
    return amountMinor !== 0 && t(textKey, { amount: formatAmountWithSymbol(amountMinor) });
  }

  async function confirmReturn() {
    const sentences = [
      t("cards.returnMessage"),
      describeAmount("cards.returnPromo", card.promoMinor),
      describeAmount("cards.returnLeftover", getPaidBalanceMinor(card)),
    ];
    const isConfirmed = await requestConfirmation({
      title: t("cards.returnTitle", { name: formatCardName(card) }),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("cards.returnConfirm"),
    });
    if (!isConfirmed) return;
    runAction(card.id, ({ card: spareCard }) => {
      showToast(t("cards.returned"));
      onReturned(spareCard);
    });
  }

  return (
    <ActionRow
      icon={RotateCcwIcon}
      tone={isReturnable ? "primary" : "neutral"}
      title={t("cards.return")}
      subtitle={isReturnable ? t("cards.returnHint") : t("cards.returnBlocked")}
      isDisabled={isPending}
      onPress={isReturnable ? confirmReturn : undefined}
    />
  );
}

function SpareDeletion({ card, onDeleted }) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction, isPending } = useCardDeletion();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("cards.deleteTitle", { name: formatCardName(card) }),
      message: t("cards.deleteMessage"),
      confirmLabel: t("cards.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runAction(card.id, () => {
      showToast(t("cards.deleted"));
      onDeleted();
    });
  }

  return (
    <ActionRow
      icon={TrashIcon}
      tone="danger"
      title={t("cards.delete")}
      subtitle={t("cards.deleteHint")}
      isDisabled={isPending}
      onPress={confirmDeletion}
    />
  );
}

/** The manager's actions that apply to an unreturned card. `movements` are its latest. */
export default function CardActions({ card, movements, onReturned, onDeleted }) {
  const isStopped = card.status === "hold" || card.status === "replaced";
  return (
    <>
      {card.promoMinor > 0 && <PromoRevocation card={card} />}
      {isStopped && <FoundCardReturn card={card} onReturned={onReturned} />}
      {isUnusedSpare(card, movements) && <SpareDeletion card={card} onDeleted={onDeleted} />}
    </>
  );
}
