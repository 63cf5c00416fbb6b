import { useNavigation } from "@react-navigation/native";
import { useStands } from "../../hooks/queries/stands.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Closing freezes each stand's rate, and the default commission is 0% until it is set. */
export default function CommissionReminder({ standTotals }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data: stands = [] } = useStands();
  const sellingIds = standTotals.filter((stand) => stand.chargedMinor > 0).map(({ id }) => id);
  const standCount = stands.filter(
    (stand) => sellingIds.includes(stand.id) && stand.commissionBasisPoints === 0,
  ).length;

  if (standCount === 0) return null;
  return (
    <Notice
      message={t("day.noCommission", { total: standCount })}
      onPress={() => navigation.navigate("Stands")}
    />
  );
}
