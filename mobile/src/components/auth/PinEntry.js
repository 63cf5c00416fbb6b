import { PIN_LENGTH } from "@naqra/domain/pin";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useIosAnnouncement } from "../../hooks/useIosAnnouncement.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePinLock } from "../../hooks/usePinLock.js";
import { useTheme } from "../../hooks/useTheme.js";
import { BACKSPACE_KEY } from "../../utils/amountInput.js";
import VisibilityToggle from "../fields/VisibilityToggle.js";
import NumberPad from "../ui/NumberPad.js";
import Panel from "../ui/Panel.js";
import { selectStyles } from "../ui/selectStyles.js";
import Typography from "../ui/Typography.js";
import LockoutNotice from "./LockoutNotice.js";

const PIN_INDEXES = Array.from({ length: PIN_LENGTH }, (_, index) => index);

export default function PinEntry({ staffMember }) {
  const { colors, styles } = useTheme(createStyles);
  const { t } = useLocale();
  const { submitPin, lockedUntilMs, clearLockout } = usePinLock();
  const [pin, setPin] = useState("");
  const [isVisible, setIsVisible] = useState(false);
  const [isIncorrect, setIsIncorrect] = useState(false);
  const isLocked = lockedUntilMs !== null;
  const isComplete = pin.length === PIN_LENGTH;
  useIosAnnouncement(isIncorrect && t("pin.incorrect"));

  const pressKey = useCallback((key) => {
    setIsIncorrect(false);
    setPin((digits) =>
      key === BACKSPACE_KEY ? digits.slice(0, -1) : (digits + key).slice(0, PIN_LENGTH),
    );
  }, []);

  function showIncorrectPin() {
    setPin("");
    setIsIncorrect(true);
  }

  const checkPin = useEffectEvent(() => {
    submitPin(staffMember, pin).then((isCorrect) => {
      if (!isCorrect) showIncorrectPin();
    });
  });

  useEffect(() => {
    if (isComplete) checkPin();
  }, [isComplete]);

  return (
    <>
      <Panel style={styles.panel}>
        <Typography variant="lead" isCentered isControl numberOfLines={2}>
          {staffMember.name}
        </Typography>
        <View style={styles.entry}>
          <View
            style={[styles.digits, { direction: "ltr" }]}
            accessible
            aria-label={t("pin.progress", { entered: pin.length })}
          >
            {PIN_INDEXES.map((index) => (
              <View key={index} style={styles.cell}>
                {isVisible && pin[index] ? (
                  <Typography variant="title">{pin[index]}</Typography>
                ) : (
                  <View style={selectStyles(styles, "dot", { filled: pin[index] })} />
                )}
              </View>
            ))}
          </View>
          <VisibilityToggle
            fieldLabel={t("pin.label")}
            isVisible={isVisible}
            onChange={setIsVisible}
          />
        </View>
        {isLocked ? (
          <LockoutNotice lockedUntilMs={lockedUntilMs} onExpire={clearLockout} />
        ) : (
          <Typography
            variant="badge"
            aria-live="polite"
            isCentered
            color={isIncorrect ? colors.danger : colors.secondary}
          >
            {isIncorrect ? t("pin.incorrect") : t("pin.prompt")}
          </Typography>
        )}
      </Panel>
      <NumberPad onKey={pressKey} hasDecimalKey={false} isDisabled={isLocked || isComplete} />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: { flexGrow: 1, justifyContent: "center", gap: 4 },
    entry: {
      flexDirection: "row",
      justifyContent: "center",
      paddingStart: theme.sizes.touchTarget,
    },
    digits: { flexDirection: "row" },
    cell: { alignItems: "center", justifyContent: "center", width: 30 },
    dot: {
      width: 16,
      height: 16,
      borderWidth: 2,
      borderColor: colors.control,
      borderRadius: theme.radii.round,
    },
    filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
