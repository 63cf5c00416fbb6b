import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useTheme } from "../../hooks/useTheme.js";
import Amount from "../ui/Amount.js";
import { selectStyles } from "../ui/selectStyles.js";
import Touchable from "../ui/Touchable.js";
import Typography from "../ui/Typography.js";

/** The name is never truncated, because two names can differ only at the end. */
function PriceButton({ price, quantity, isBusy, onAdd }) {
  const { colors, styles } = useTheme(createStyles);
  const { formatAmountWithSymbol } = useFormatters();
  return (
    <Touchable
      label={`${price.name} ${formatAmountWithSymbol(price.amountMinor)}`}
      isBusy={isBusy}
      onPress={() => onAdd(price)}
      style={selectStyles(styles, "button", { selected: quantity > 0 })}
    >
      <Typography variant="strong" isControl>
        {price.name}
      </Typography>
      <View style={styles.amounts}>
        <Amount amountMinor={price.amountMinor} color={colors.primary} />
        {quantity > 0 && <Amount text={`×${quantity}`} />}
      </View>
    </Touchable>
  );
}

export default memo(PriceButton);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      flexBasis: "40%",
      justifyContent: "space-between",
      gap: 4,
      minHeight: 76,
      padding: theme.spacing.gap,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: theme.radii.tile,
      backgroundColor: colors.panel,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.tint },
    amounts: {
      flexDirection: "row",
      flexWrap: "wrap",
      columnGap: theme.spacing.tight,
      justifyContent: "space-between",
    },
  });
