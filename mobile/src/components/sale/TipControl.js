import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useVenue } from "../../hooks/useVenue.js";
import SegmentedControl from "../ui/SegmentedControl.js";
import Typography from "../ui/Typography.js";

const PRESETS_MINOR_BY_CURRENCY = { JOD: [500, 1000], ILS: [200, 500] };
const OTHER_AMOUNT = "other";

/** Selects the tip of the armed `charge`. */
export default function TipControl({ charge, isDisabled, onChange, onOtherAmount }) {
  const { amountMinor, tipMinor = 0 } = charge;
  const { t } = useLocale();
  const { formatNumber, formatAmountWithSymbol } = useFormatters();
  const presetsMinor = PRESETS_MINOR_BY_CURRENCY[useVenue().currency];
  const options = [
    { value: 0, label: t("tip.none") },
    ...presetsMinor.map((value) => ({ value, label: formatNumber(value) })),
    { value: OTHER_AMOUNT, label: t("tip.other") },
  ];
  const breakdownText = t("tip.breakdown", {
    sale: formatAmountWithSymbol(amountMinor),
    tip: formatAmountWithSymbol(tipMinor),
  });

  return (
    <View style={styles.control}>
      <Typography variant="strong" isCentered>
        {tipMinor > 0 ? breakdownText : t("tip.question")}
      </Typography>
      <SegmentedControl
        label={t("movementTypes.tip")}
        options={options}
        value={options.some(({ value }) => value === tipMinor) ? tipMinor : OTHER_AMOUNT}
        isDisabled={isDisabled}
        onChange={(value) => (value === OTHER_AMOUNT ? onOtherAmount() : onChange(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ control: { gap: 4 } });
