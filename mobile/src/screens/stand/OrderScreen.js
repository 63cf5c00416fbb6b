import CreditCardIcon from "lucide-react-native/icons/credit-card";
import TrashIcon from "lucide-react-native/icons/trash";
import { View } from "react-native";
import ListRow from "../../components/lists/ListRow.js";
import ArmButton from "../../components/sale/ArmButton.js";
import OrderLine from "../../components/sale/OrderLine.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import AmountDisplay from "../../components/ui/AmountDisplay.js";
import IconButton from "../../components/ui/IconButton.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import { useVenue } from "../../hooks/useVenue.js";
import { getDraftAmountMinor, getTypedAmountMinor } from "../../utils/saleDraft.js";

/** Changes the open sale line by line. `balanceMinor` is that of a card that was short. */
export default function OrderScreen({ navigation, route }) {
  const balanceMinor = route.params?.balanceMinor;
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const { currency } = useVenue();
  const draft = useSale((sale) => sale.draft);
  const clearAmount = useSale((sale) => sale.clearAmount);
  const totalMinor = getDraftAmountMinor(draft, currency);
  const typedAmountMinor = getTypedAmountMinor(draft, currency);

  return (
    <ScreenLayout
      title={t("order.title")}
      footer={<ArmButton onArmed={(charge) => navigation.replace("Armed", { charge })} />}
    >
      <View>
        <AmountDisplay amountMinor={totalMinor} />
      </View>
      {balanceMinor !== undefined && (
        <Notice
          icon={CreditCardIcon}
          tone={totalMinor > balanceMinor ? "warning" : "primary"}
          message={t("order.cardBalance", { amount: formatAmountWithSymbol(balanceMinor) })}
        />
      )}
      <Panel hasRows>
        {draft.items.map((item) => (
          <OrderLine key={item.name} item={item} />
        ))}
        {typedAmountMinor > 0 && (
          <ListRow
            title={t("order.otherAmount")}
            subtitle={formatAmountWithSymbol(typedAmountMinor)}
            endElement={
              <IconButton
                isOutlined
                icon={TrashIcon}
                label={t("order.removeAmount")}
                onPress={clearAmount}
              />
            }
          />
        )}
      </Panel>
    </ScreenLayout>
  );
}
