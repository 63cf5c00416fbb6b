import { formatCardName } from "@naqra/domain/uid";
import { sumBy } from "es-toolkit";
import PromoTapRow, { describePromoTap } from "../../../components/cards/PromoTapRow.js";
import ValueRow from "../../../components/lists/ValueRow.js";
import CardPrompt from "../../../components/reader/CardPrompt.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useConfirmation } from "../../../hooks/useConfirmation.js";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useKeepAwake } from "../../../hooks/useKeepAwake.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { usePromoBatch } from "../../../hooks/usePromoBatch.js";

const RECENT_TAP_COUNT = 5;

/** `route.params.batch` is the argument of `usePromoBatch`. */
export default function FreeCreditTapsScreen({ route, navigation }) {
  const { batch } = route.params;
  const { t } = useLocale();
  const formatters = useFormatters();
  const requestConfirmation = useConfirmation();
  const { taps, submitCard } = usePromoBatch(batch);
  useKeepAwake();
  const bookedTaps = taps.filter(({ status }) => status === "booked");
  // A card that still needs attention stays listed.
  const visibleTaps = taps.filter(
    ({ status }, index) => index < RECENT_TAP_COUNT || status !== "booked",
  );
  useDiscardGuard(
    taps.some(({ status }) => status === "pending" || status === "unknown"),
    {
      title: t("freeCredit.leaveTitle"),
      message: t("freeCredit.leaveMessage"),
      confirmLabel: t("freeCredit.leave"),
    },
  );

  async function confirmSecondGrant(tap) {
    const amount = formatters.formatAmountWithSymbol(batch.amountMinor);
    const isConfirmed = await requestConfirmation({
      title: t("freeCredit.secondGrantTitle", { amount }),
      message: t("freeCredit.secondGrantMessage", { name: formatCardName(tap) }),
      confirmLabel: t("freeCredit.secondGrantConfirm"),
    });
    if (isConfirmed) submitCard(tap.uid, { isSecondGrant: true });
  }

  const promptText =
    batch.type === "promo_grant"
      ? t("freeCredit.grantPrompt", {
          amount: formatters.formatAmountWithSymbol(batch.amountMinor),
        })
      : t("freeCredit.revokePrompt");
  const countText = t("cards.cardCount", { count: bookedTaps.length });
  const latestText = taps[0] ? describePromoTap(taps[0], { t, ...formatters }) : promptText;

  return (
    <ScreenLayout
      title={t("freeCredit.title")}
      subtitle={batch.reason}
      footer={
        <PillButton
          variant="outline"
          isLarge
          label={t("common.done")}
          onPress={navigation.goBack}
        />
      }
    >
      <CardPrompt
        title={promptText}
        sessionMessage={`${latestText}\n${countText}`}
        isCompact={taps.length > 0}
        isContinuous
        startsSession
        onCard={(uid) => submitCard(uid)}
      />
      {taps.length > 0 && (
        <Panel hasRows>
          <ValueRow
            isTotal
            label={countText}
            amountMinor={sumBy(bookedTaps, ({ operation }) => operation.amountMinor)}
          />
          {visibleTaps.map((tap) => (
            <PromoTapRow
              key={tap.uid}
              tap={tap}
              onRetry={() => submitCard(tap.uid)}
              onSecondGrant={() => confirmSecondGrant(tap)}
            />
          ))}
        </Panel>
      )}
    </ScreenLayout>
  );
}
