import { normalizeText } from "@naqra/domain/text";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import { isolateText } from "../../utils/language.js";
import { getTypedAmountMinor, listOrderedItems } from "../../utils/saleDraft.js";
import Chevron from "../ui/Chevron.js";
import Touchable from "../ui/Touchable.js";
import SlotText from "./SlotText.js";

/** Names the parts of the total, as in "5.000 + Tea ×2 · no sugar", and opens the Order screen. */
export default function OrderSummary({ isBusy, style }) {
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { currency } = useVenue();
  const navigation = useNavigation();
  const draft = useSale((sale) => sale.draft);
  const isDraftUnpaid = useSale((sale) => sale.isDraftUnpaid);
  const items = listOrderedItems(draft);
  const note = normalizeText(draft.note);

  if (items.length === 0) {
    return (
      <View style={style}>
        {note !== "" && <SlotText color={colors.secondary}>{note}</SlotText>}
      </View>
    );
  }

  // The typed amount is first, so that the truncation of a long order never hides it.
  const typedAmountMinor = getTypedAmountMinor(draft, currency);
  const orderText = [
    typedAmountMinor > 0 && formatNumber(typedAmountMinor),
    ...items.map(({ name, quantity }) => `${isolateText(name, language)}\u00A0×${quantity}`),
  ]
    .filter(Boolean)
    .join(" + ");
  const summary = note ? `${orderText} · ${isolateText(note, language)}` : orderText;
  const color = isDraftUnpaid ? colors.danger : colors.primary;

  return (
    <Touchable
      label={`${t("order.change")}: ${summary}`}
      actionKey="changeOrder"
      isBusy={isBusy}
      onPress={() => navigation.navigate("Order")}
      style={style}
    >
      <SlotText color={color}>{isDraftUnpaid ? t("order.unpaid", { summary }) : summary}</SlotText>
      <View>
        <Chevron color={color} />
      </View>
    </Touchable>
  );
}
