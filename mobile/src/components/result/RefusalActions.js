import { useNavigation } from "@react-navigation/native";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import { theme } from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSale } from "../../hooks/useSale.js";
import ButtonRow from "../ui/ButtonRow.js";
import PillButton from "../ui/PillButton.js";

/** The ways to continue a refused sale. `description` comes from `describeResult`. */
export default function RefusalActions({
  result,
  description,
  isBusy,
  onSplit,
  onRemoveTip,
  onAllowance,
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasItems = useSale((sale) => sale.draft.items.length > 0);
  const { background, foreground } = theme.results[description.tone];
  const outlinePalette = { background, border: foreground, foreground };
  const filledPalette = {
    background: foreground,
    border: foreground,
    foreground: theme.results.neutral.foreground,
  };

  return (
    <>
      {description.canSplit && (
        <PillButton
          icon={BanknoteIcon}
          label={t("result.split")}
          palette={filledPalette}
          isLoading={isBusy}
          onPress={() => onSplit(result)}
        />
      )}
      {description.canRemoveTip && (
        <PillButton
          label={t("tip.chargeWithout")}
          palette={filledPalette}
          isLoading={isBusy}
          onPress={() => onRemoveTip(result)}
        />
      )}
      <ButtonRow>
        {description.canUseAllowance && (
          <PillButton
            isLarge={false}
            label={t("result.useAllowance")}
            palette={outlinePalette}
            isDisabled={isBusy}
            onPress={() => onAllowance(result)}
          />
        )}
        {description.canChangeOrder && hasItems && (
          <PillButton
            isLarge={false}
            label={t("order.change")}
            palette={outlinePalette}
            isDisabled={isBusy}
            onPress={() => navigation.replace("Order", { balanceMinor: result.card.balanceMinor })}
          />
        )}
      </ButtonRow>
    </>
  );
}
