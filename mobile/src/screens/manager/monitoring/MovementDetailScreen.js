import BanknoteIcon from "lucide-react-native/icons/banknote";
import ClockIcon from "lucide-react-native/icons/clock";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import LockIcon from "lucide-react-native/icons/lock";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import ListRow from "../../../components/lists/ListRow.js";
import MovementActions from "../../../components/movements/MovementActions.js";
import MovementFields from "../../../components/movements/MovementFields.js";
import CardBlockTimes from "../../../components/review/CardBlockTimes.js";
import ShortfallNotice from "../../../components/review/ShortfallNotice.js";
import ItemList from "../../../components/sale/ItemList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Amount from "../../../components/ui/Amount.js";
import Notice from "../../../components/ui/Notice.js";
import Panel from "../../../components/ui/Panel.js";
import QueryView from "../../../components/ui/QueryView.js";
import { useMovement } from "../../../hooks/queries/movements.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { describeCashReturn } from "../../../utils/describeCashReturn.js";

export default function MovementDetailScreen({ navigation, route }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol, describeMovementType } = useFormatters();
  const query = useMovement(route.params.movementId);
  const [sentReversalIds, setSentReversalIds] = useState([]);

  function openMovement(movementId) {
    navigation.push("MovementDetail", { movementId });
  }

  function renderMovement(movement) {
    const { type, compensationId, refMovementId, correctedMovementId, isDayOpen } = movement;
    const originalId = refMovementId ?? correctedMovementId ?? movement.parentMovementId;
    // Only the sender of the booked reversal repays the guest, also when its response was lost.
    const cashReturnText =
      sentReversalIds.includes(compensationId) &&
      describeCashReturn(movement, { t, formatAmountWithSymbol });
    return (
      <>
        <Panel title={describeMovementType(type)}>
          <Amount amountMinor={movement.amountMinor} size="headline" />
        </Panel>
        {cashReturnText && <Notice tone="warning" icon={BanknoteIcon} message={cashReturnText} />}
        {!isDayOpen && <Notice icon={LockIcon} message={t("movement.dayClosed")} />}
        {movement.isReceivedAfterClose && <Notice icon={ClockIcon} message={t("movement.late")} />}
        {movement.isClockSetBack && <Notice tone="warning" message={t("review.clockSetBack")} />}
        <ShortfallNotice movement={movement} />
        {(movement.cardHeldAt || movement.cardReplacedAt) && <CardBlockTimes movement={movement} />}
        <Panel hasRows>
          <ListRow
            icon={CreditCardIcon}
            title={t("card.name", { name: movement.cardName })}
            subtitle={t("movement.currentBalance", {
              amount: formatAmountWithSymbol(movement.cardBalanceMinor),
            })}
            onPress={() =>
              navigation.push("CardDetail", { uid: movement.cardUid, cardId: movement.cardId })
            }
          />
          {compensationId && (
            <ListRow
              icon={Undo2Icon}
              tone="warning"
              title={t("movement.compensated")}
              subtitle={t("movement.openCompensation")}
              onPress={() => openMovement(compensationId)}
            />
          )}
          {originalId && (
            <ListRow
              icon={ReceiptTextIcon}
              tone="neutral"
              title={
                correctedMovementId ? t("correction.openMistyped") : t("movement.openOriginal")
              }
              onPress={() => openMovement(originalId)}
            />
          )}
        </Panel>
        {movement.items?.length > 0 && (
          <ItemList
            title={t("order.title")}
            items={movement.items}
            totalMinor={movement.amountMinor + movement.cashPartMinor}
          />
        )}
        <MovementFields movement={movement} />
      </>
    );
  }

  return (
    <ScreenLayout
      title={t("movement.title")}
      onRefresh={query.refetch}
      footer={
        query.data?.isReversible && (
          <MovementActions
            movement={query.data}
            startsReversal={route.params.startsReversal}
            onSend={(id) => setSentReversalIds((ids) => [...ids, id])}
          />
        )
      }
    >
      <QueryView query={query}>{renderMovement}</QueryView>
    </ScreenLayout>
  );
}
