import { getPaymentTotalMinor } from "@naqra/domain/saleItems";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import ItemList from "../../components/sale/ItemList.js";
import SalePrompt from "../../components/sale/SalePrompt.js";
import TipControl from "../../components/sale/TipControl.js";
import TipDialog from "../../components/sale/TipDialog.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Amount from "../../components/ui/Amount.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useSale } from "../../hooks/useSale.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useStand } from "../../hooks/useStand.js";
import { useVenue } from "../../hooks/useVenue.js";

// The window height that the large prompt needs beside an item list, and what each row adds to it.
const LARGE_PROMPT_MIN_HEIGHT = 720;
const ITEM_HEIGHT = 28;
const TIP_CONTROL_HEIGHT = 88;

export default function ArmedScreen({ navigation, route }) {
  const { charge, isAwaitingTip } = route.params;
  const { amountMinor, items, tipMinor } = charge;
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const stand = useStand();
  const staffMember = useSignedInStaff();
  const takeArmedCharge = useSale((sale) => sale.takeArmedCharge);
  const { submitArmedCharge, isPending } = useOperationSubmission();
  const setTip = useSale((sale) => sale.setTip);
  const { tipsAllowed } = useVenue();
  const [isTypingTip, setIsTypingTip] = useState(false);

  // Leaving the screen in any way disarms.
  useEffect(
    () => navigation.addListener("beforeRemove", takeArmedCharge),
    [navigation, takeArmedCharge],
  );

  const totalMinor = getPaymentTotalMinor(charge);
  const showsTip = tipsAllowed || tipMinor > 0;
  const rowsHeight = (items?.length ?? 0) * ITEM_HEIGHT + (showsTip ? TIP_CONTROL_HEIGHT : 0);

  function changeTip(newTipMinor) {
    setIsTypingTip(false);
    const tippedCharge = setTip(newTipMinor);
    if (tippedCharge) navigation.setParams({ charge: tippedCharge, isAwaitingTip: false });
  }

  return (
    <ScreenLayout
      hasNameTitle
      title={stand.name}
      subtitle={t("keypad.seller", { name: staffMember.name })}
      footer={
        <PillButton
          variant="outline"
          isLarge
          label={t("common.cancel")}
          isDisabled={isPending}
          onPress={navigation.goBack}
        />
      }
    >
      <View style={styles.amount}>
        <Typography variant="label">{t("result.toPay")}</Typography>
        <Amount amountMinor={totalMinor} size="hero" />
      </View>
      {items && <ItemList items={items} totalMinor={amountMinor} />}
      {showsTip && (
        <TipControl
          charge={charge}
          isDisabled={isPending}
          onChange={changeTip}
          onOtherAmount={() => setIsTypingTip(true)}
        />
      )}
      <View style={styles.prompt}>
        {isTypingTip ? (
          <TipDialog onSubmit={changeTip} onClose={() => setIsTypingTip(false)} />
        ) : (
          <SalePrompt
            // A new prompt reopens the iPhone's sheet with the new total.
            key={tipMinor}
            amountMinor={totalMinor}
            offersTip={tipsAllowed && !tipMinor}
            startsSession={!isAwaitingTip}
            isCompact={rowsHeight > 0 && height < LARGE_PROMPT_MIN_HEIGHT + rowsHeight}
            isBusy={isPending}
            onCard={submitArmedCharge}
          />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 0.5, alignItems: "center", justifyContent: "flex-end" },
  prompt: { flexGrow: 1, justifyContent: "center" },
});
