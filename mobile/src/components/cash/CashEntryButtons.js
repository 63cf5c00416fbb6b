import { cashEntryTypeSchema } from "@naqra/domain/schemas/cash";
import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/useLocale.js";
import ButtonRow from "../ui/ButtonRow.js";
import PillButton from "../ui/PillButton.js";

/** `staffId` is null for the office. Without it, the form asks for the drawer. */
export default function CashEntryButtons({ dayId, staffId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {cashEntryTypeSchema.options.map((type) => (
        <PillButton
          key={type}
          variant="outline"
          label={t(`cashEntry.actions.${type}`)}
          onPress={() => navigation.navigate("CashEntry", { dayId, staffId, type })}
        />
      ))}
    </ButtonRow>
  );
}
