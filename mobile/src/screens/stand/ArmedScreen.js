import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import ItemList from "../../components/sale/ItemList.js";
import SalePrompt from "../../components/sale/SalePrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Amount from "../../components/ui/Amount.js";
import PillButton from "../../components/ui/PillButton.js";
import Typography from "../../components/ui/Typography.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useSale } from "../../hooks/useSale.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useStand } from "../../hooks/useStand.js";

// The window height that the large prompt needs beside an item list, and the height of one item.
const LARGE_PROMPT_MIN_HEIGHT = 720;
const ITEM_HEIGHT = 28;

export default function ArmedScreen({ navigation, route }) {
  const { amountMinor, items } = route.params.charge;
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const stand = useStand();
  const staffMember = useSignedInStaff();
  const takeArmedCharge = useSale((sale) => sale.takeArmedCharge);
  const { submitArmedCharge, isPending } = useOperationSubmission();

  // Leaving the screen in any way disarms.
  useEffect(
    () => navigation.addListener("beforeRemove", takeArmedCharge),
    [navigation, takeArmedCharge],
  );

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
      {items && <ItemList items={items} totalMinor={amountMinor} />}
      <View style={styles.prompt}>
        <SalePrompt
          amountMinor={amountMinor}
          isCompact={items && height < LARGE_PROMPT_MIN_HEIGHT + items.length * ITEM_HEIGHT}
          isBusy={isPending}
          onCard={submitArmedCharge}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 0.5, alignItems: "center", justifyContent: "flex-end" },
  prompt: { flexGrow: 1, justifyContent: "center" },
});
