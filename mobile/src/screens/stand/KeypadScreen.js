import { CURRENCIES } from "@naqra/domain/amount";
import CalculatorIcon from "lucide-react-native/icons/calculator";
import TagsIcon from "lucide-react-native/icons/tags";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReaderStatusPill from "../../components/reader/ReaderStatusPill.js";
import ArmButton from "../../components/sale/ArmButton.js";
import KeypadShortcuts from "../../components/sale/KeypadShortcuts.js";
import PriceGrid from "../../components/sale/PriceGrid.js";
import QuickTipButton from "../../components/sale/QuickTipButton.js";
import SaleDetails from "../../components/sale/SaleDetails.js";
import SalePrompt from "../../components/sale/SalePrompt.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import AmountDisplay from "../../components/ui/AmountDisplay.js";
import IconButton from "../../components/ui/IconButton.js";
import NumberPad from "../../components/ui/NumberPad.js";
import { selectStyles } from "../../components/ui/selectStyles.js";
import { theme } from "../../constants/theme.js";
import { useIsCompactScreen } from "../../hooks/useIsCompactScreen.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOperationSubmission } from "../../hooks/useOperationSubmission.js";
import { useResultNavigation } from "../../hooks/useResultNavigation.js";
import { useSale } from "../../hooks/useSale.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useStand } from "../../hooks/useStand.js";
import { useUnarmedTaps } from "../../hooks/useUnarmedTaps.js";
import { useVenue } from "../../hooks/useVenue.js";
import { getDraftAmountMinor, listOrderedItems } from "../../utils/saleDraft.js";

export default function KeypadScreen({ navigation }) {
  const { t } = useLocale();
  const { currency, tipsAllowed } = useVenue();
  const stand = useStand();
  const staffMember = useSignedInStaff();
  const draft = useSale((sale) => sale.draft);
  const isQuickArmed = useSale((sale) => sale.isQuickArmed);
  const pressKey = useSale((sale) => sale.pressKey);
  const resumeSale = useSale((sale) => sale.resumeSale);
  const applyPrices = useSale((sale) => sale.applyPrices);
  const { submitUndo, isPending: isUndoing } = useOperationSubmission();
  const { submitArmedCharge, isPending: isCharging } = useOperationSubmission();
  const [prefersDigits, setPrefersDigits] = useState(false);
  const isCompact = useIsCompactScreen();
  useKeepAwake();
  useResultNavigation();
  useUnarmedTaps();
  useEffect(() => applyPrices(stand.prices), [applyPrices, stand.prices]);
  useEffect(() => navigation.addListener("focus", resumeSale), [navigation, resumeSale]);

  const amountMinor = getDraftAmountMinor(draft, currency);
  const isBusy = isUndoing || isCharging;
  const hasItems = listOrderedItems(draft).length > 0;
  const hasPrices = stand.prices.length > 0;
  const showsPrices = hasPrices && !prefersDigits;
  const handleKey = useCallback(
    (key) => pressKey(key, CURRENCIES[currency].fractionDigits),
    [pressKey, currency],
  );

  const footer = (
    <View style={styles.footer}>
      {hasPrices && (
        <IconButton
          isOutlined
          icon={showsPrices ? CalculatorIcon : TagsIcon}
          label={showsPrices ? t("keypad.showDigits") : t("keypad.showPrices")}
          onPress={() => setPrefersDigits(showsPrices)}
        />
      )}
      <View style={styles.mainAction}>
        {isQuickArmed ? (
          <SalePrompt
            isCompact
            compactTitleVariant={isCompact ? "lead" : "title"}
            offersTip={tipsAllowed}
            amountMinor={amountMinor}
            isBusy={isBusy}
            onCard={submitArmedCharge}
          />
        ) : (
          <ArmButton
            isDisabled={isBusy}
            onArmed={(charge) => navigation.navigate("Armed", { charge })}
          />
        )}
      </View>
      {isQuickArmed && tipsAllowed && <QuickTipButton isDisabled={isBusy} />}
    </View>
  );

  return (
    <ScreenLayout
      hasMenu
      title={stand.name}
      subtitle={t("keypad.seller", { name: staffMember.name })}
      headerEnd={<ReaderStatusPill isCompact={isCompact} />}
      footer={footer}
    >
      <View style={selectStyles(styles, "header", { headerAboveKeys: !showsPrices })}>
        <KeypadShortcuts onUndo={submitUndo} isUndoing={isUndoing} isBusy={isBusy} />
        <AmountDisplay
          amountMinor={amountMinor}
          amountText={hasItems ? "" : draft.amountText}
          size={isCompact ? "headline" : "hero"}
          style={styles.amount}
        >
          <SaleDetails hasPrices={hasPrices || hasItems} isBusy={isCharging} />
        </AmountDisplay>
      </View>
      {showsPrices ? (
        <PriceGrid prices={stand.prices} isBusy={isCharging} />
      ) : (
        <NumberPad onKey={handleKey} isDisabled={isCharging} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.spacing.tight },
  headerAboveKeys: { flexGrow: 0.25 },
  amount: { flexGrow: 1 },
  footer: { flexDirection: "row", alignItems: "center", gap: theme.spacing.tight },
  mainAction: { flex: 1, justifyContent: "center", minHeight: theme.sizes.mainAction },
});
