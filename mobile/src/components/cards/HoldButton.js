import { HOLD_REASONS } from "@naqra/domain/cardLifecycle";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import { useState } from "react";
import { useCardUpdate } from "../../hooks/queries/cards.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import DialogFrame from "../ui/DialogFrame.js";
import PillButton from "../ui/PillButton.js";

/** Asks for a hold reason, then holds an active card or changes the reason of a held one. */
export default function HoldButton({ card }) {
  const { t } = useLocale();
  const { runAction, isPending } = useCardUpdate(card);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isHeld = card.status === "hold";

  function closeDialog() {
    setIsDialogOpen(false);
  }

  function holdCard(holdReason) {
    closeDialog();
    runAction({ status: "hold", holdReason });
  }

  return (
    <>
      <PillButton
        variant={isHeld ? "outline" : "dangerOutline"}
        isLarge={!isHeld}
        icon={CirclePauseIcon}
        label={isHeld ? t("cards.changeHoldReason") : t("cards.hold")}
        isLoading={isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DialogFrame
          title={t("cards.holdQuestion")}
          footer={<PillButton variant="outline" label={t("common.cancel")} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          {HOLD_REASONS.map((holdReason) => (
            <ListRow
              key={holdReason}
              title={t(`card.holdReasons.${holdReason}`)}
              subtitle={t(`cards.holdReasonHints.${holdReason}`)}
              onPress={() => holdCard(holdReason)}
            />
          ))}
        </DialogFrame>
      )}
    </>
  );
}
