import { CURRENCIES, MAX_AMOUNT_MINOR } from "@naqra/domain/amount";
import CalculatorIcon from "lucide-react-native/icons/calculator";
import NfcIcon from "lucide-react-native/icons/nfc";
import TagsIcon from "lucide-react-native/icons/tags";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReaderStatusPill from "../../components/reader/ReaderStatusPill.js";
import KeypadShortcuts from "../../components/sale/KeypadShortcuts.js";
import PriceGrid from "../../components/sale/PriceGrid.js";
import SaleNote from "../../components/sale/SaleNote.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import AmountDisplay from "../../components/ui/AmountDisplay.js";
import IconButton from "../../components/ui/IconButton.js";
import NumberPad from "../../components/ui/NumberPad.js";
import PillButton from "../../components/ui/PillButton.js";
import { theme } from "../../constants/theme.js";
import { useStandDayPrefetch } from "../../hooks/queries/standDay.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useKeyboardDismissal } from "../../hooks/useKeyboardDismissal.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useResultNavigation } from "../../hooks/useResultNavigation.js";
import { useSale } from "../../hooks/useSale.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useStand } from "../../hooks/useStand.js";
import { useVenue } from "../../hooks/useVenue.js";
import { getDraftAmountMinor, getDraftNote } from "../../utils/saleDraft.js";

export default function KeypadScreen({ navigation }) {
  const { t } = useLocale();
  const { currency } = useVenue();
  const stand = useStand();
  const staffMember = useSignedInStaff();
  const draft = useSale((sale) => sale.draft);
  const pressKey = useSale((sale) => sale.pressKey);
  const armCharge = useSale((sale) => sale.armCharge);
  const { submitUndo, isPending } = useOperationSubmission();
  const dismissKeyboard = useKeyboardDismissal();
  const [prefersDigits, setPrefersDigits] = useState(false);
  useKeepAwake();
  useResultNavigation();
  useStandDayPrefetch();

  const amountMinor = getDraftAmountMinor(draft, currency);
  const hasPrices = stand.prices.length > 0;
  const showsPrices = hasPrices && !prefersDigits;
  const handleKey = useCallback(
    (key) => pressKey(key, CURRENCIES[currency].fractionDigits),
    [pressKey, currency],
  );

  function armSale() {
    dismissKeyboard();
    armCharge({ amountMinor, note: getDraftNote(draft) || undefined });
    navigation.navigate("Armed", { amountMinor });
  }

  const footer = (
    <View style={styles.actions}>
      {hasPrices && (
        <IconButton
          isOutlined
          icon={showsPrices ? CalculatorIcon : TagsIcon}
          label={showsPrices ? t("keypad.showDigits") : t("keypad.showPrices")}
          onPress={() => setPrefersDigits(showsPrices)}
        />
      )}
      <PillButton
        icon={NfcIcon}
        label={t("keypad.arm")}
        isDisabled={amountMinor === 0 || amountMinor > MAX_AMOUNT_MINOR || isPending}
        onPress={armSale}
        style={styles.arm}
      />
    </View>
  );

  return (
    <ScreenLayout
      hasMenu
      title={stand.name}
      subtitle={t("keypad.seller", { name: staffMember.name })}
      headerEnd={<ReaderStatusPill />}
      footer={footer}
    >
      <KeypadShortcuts onUndo={submitUndo} isBusy={isPending} />
      <AmountDisplay
        amountMinor={amountMinor}
        amountText={draft.items.length === 0 ? draft.amountText : ""}
      >
        <SaleNote />
      </AmountDisplay>
      {showsPrices ? <PriceGrid prices={stand.prices} /> : <NumberPad onKey={handleKey} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  arm: { flex: 1 },
});
