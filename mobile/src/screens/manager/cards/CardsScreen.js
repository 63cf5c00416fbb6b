import CreditCardIcon from "lucide-react-native/icons/credit-card";
import FileUpIcon from "lucide-react-native/icons/file-up";
import PlusIcon from "lucide-react-native/icons/plus";
import CardCounts from "../../../components/cards/CardCounts.js";
import CardSearchList from "../../../components/cards/CardSearchList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import ButtonRow from "../../../components/ui/ButtonRow.js";
import PillButton from "../../../components/ui/PillButton.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function CardsScreen({ navigation }) {
  const { t } = useLocale();
  const footer = (
    <ButtonRow>
      <PillButton
        variant="outline"
        icon={FileUpIcon}
        label={t("cardImport.title")}
        onPress={() => navigation.navigate("ImportCards")}
      />
      <PillButton
        isLarge={false}
        icon={PlusIcon}
        label={t("register.title")}
        onPress={() => navigation.navigate("RegisterCards")}
      />
    </ButtonRow>
  );
  return (
    <ScreenLayout title={t("cards.title")} hasList footer={footer}>
      <CardSearchList
        minQueryLength={0}
        overview={<CardCounts />}
        promptProps={{
          icon: CreditCardIcon,
          title: t("cards.empty"),
          message: t("cards.emptyHint"),
        }}
        onSelect={(uid, cardId) => navigation.navigate("CardDetail", { uid, cardId })}
      />
    </ScreenLayout>
  );
}
