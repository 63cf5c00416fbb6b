import { MAX_ITEM_QUANTITY, sumItemsMinor } from "@naqra/domain/saleItems";
import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import ListRow from "../lists/ListRow.js";
import Amount from "../ui/Amount.js";
import IconButton from "../ui/IconButton.js";

/** One item of the open sale, with buttons that change its quantity. */
export default function OrderLine({ item }) {
  const { name, quantity } = item;
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const changeQuantity = useSale((sale) => sale.changeQuantity);

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        isOutlined
        icon={MinusIcon}
        label={t("order.removeOne", { name })}
        isDisabled={quantity === 0}
        onPress={() => changeQuantity(item, -1)}
      />
      <View style={styles.quantity}>
        <Amount text={String(quantity)} />
      </View>
      <IconButton
        isOutlined
        icon={PlusIcon}
        label={t("order.addOne", { name })}
        isDisabled={quantity === MAX_ITEM_QUANTITY}
        onPress={() => changeQuantity(item, 1)}
      />
    </View>
  );

  return (
    <ListRow
      title={name}
      subtitle={formatAmountWithSymbol(sumItemsMinor([item]))}
      endElement={stepper}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  quantity: { minWidth: 40, alignItems: "center" },
});
