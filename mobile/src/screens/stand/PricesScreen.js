import { MAX_PRICE_COUNT } from "@naqra/domain/limits";
import PlusIcon from "lucide-react-native/icons/plus";
import TagsIcon from "lucide-react-native/icons/tags";
import ListRow from "../../components/lists/ListRow.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import Amount from "../../components/ui/Amount.js";
import EmptyNotice from "../../components/ui/EmptyNotice.js";
import Notice from "../../components/ui/Notice.js";
import Panel from "../../components/ui/Panel.js";
import PillButton from "../../components/ui/PillButton.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStand } from "../../hooks/useStand.js";

export default function PricesScreen({ navigation }) {
  const { t } = useLocale();
  const { name, prices } = useStand();
  const isFull = prices.length >= MAX_PRICE_COUNT;

  return (
    <ScreenLayout
      title={t("prices.title")}
      subtitle={name}
      footer={
        isFull ? (
          <Notice message={t("prices.full", { max: MAX_PRICE_COUNT })} />
        ) : (
          <PillButton
            icon={PlusIcon}
            label={t("prices.add")}
            onPress={() => navigation.navigate("PriceForm", { price: null })}
          />
        )
      }
    >
      {prices.length === 0 ? (
        <EmptyNotice icon={TagsIcon} title={t("prices.empty")} message={t("prices.emptyHint")} />
      ) : (
        <Panel hasRows>
          {prices.map((price, index) => (
            <ListRow
              key={index}
              icon={TagsIcon}
              title={price.name}
              endElement={<Amount amountMinor={price.amountMinor} />}
              hasChevron
              onPress={() => navigation.navigate("PriceForm", { price })}
            />
          ))}
        </Panel>
      )}
    </ScreenLayout>
  );
}
