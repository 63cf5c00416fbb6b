import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import CardPrompt from "../../components/reader/CardPrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Amount from "../../components/ui/Amount.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useSale } from "../../hooks/useSale.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useStand } from "../../hooks/useStand.js";

export default function ArmedScreen({ navigation, route }) {
  const { amountMinor } = route.params;
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const stand = useStand();
  const staffMember = useSignedInStaff();
  const takeArmedCharge = useSale((sale) => sale.takeArmedCharge);
  const { submitOperation, isPending } = useOperationSubmission();

  // Leaving the screen in any way disarms.
  useEffect(
    () => navigation.addListener("beforeRemove", takeArmedCharge),
    [navigation, takeArmedCharge],
  );

  function chargeCard(cardUid) {
    const armedCharge = takeArmedCharge();
    if (armedCharge) submitOperation({ type: "charge", cardUid, ...armedCharge });
  }

  return (
    <ScreenLayout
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
        <Amount amountMinor={amountMinor} size="hero" />
      </View>
      <CardPrompt
        title={t("reader.tapCard")}
        sessionMessage={t("reader.payMessage", { amount: formatAmountWithSymbol(amountMinor) })}
        startsSession
        isPayment
        isBusy={isPending}
        onCard={chargeCard}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 0.5, alignItems: "center", justifyContent: "flex-end" },
});
