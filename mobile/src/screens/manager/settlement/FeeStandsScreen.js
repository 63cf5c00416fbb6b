import StandSelection from "../../../components/stands/StandSelection.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function FeeStandsScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <StandSelection
      title={t("standEntry.actions.fee")}
      submitLabel={t("standEntry.continue")}
      onSubmit={(stands) => navigation.replace("StandAdjustment", { type: "fee", stands })}
    />
  );
}
