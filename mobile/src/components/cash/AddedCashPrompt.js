import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

/** Asks for the float that must exist when an open day has paid out more cash than it took in. */
export default function AddedCashPrompt({ day }) {
  const { t } = useLocale();
  const { formatAmountWithSymbol } = useFormatters();
  const navigation = useNavigation();
  if (day.cashExpectedMinor >= 0) return null;

  return (
    <Panel>
      <Typography variant="strong">{t("cashEntry.addedQuestion")}</Typography>
      <Typography>
        {t("cashEntry.addedHint", { amount: formatAmountWithSymbol(-day.cashExpectedMinor) })}
      </Typography>
      <PillButton
        icon={PlusIcon}
        label={t("cashEntry.recordAdded")}
        onPress={() =>
          navigation.navigate("CashEntry", { dayId: day.id, type: "cash_in", staffId: null })
        }
      />
    </Panel>
  );
}
