import { useNavigation } from "@react-navigation/native";
import PencilIcon from "lucide-react-native/icons/pencil";
import Undo2Icon from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { needsCorrection } from "../../utils/reversal.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";
import ReversalForm from "./ReversalForm.js";

/** A manager's actions on a reversible movement. `onSend` receives the id of each reversal. */
export default function MovementActions({ movement, startsReversal = false, onSend }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [isReversing, setIsReversing] = useState(startsReversal);
  const canReverse = !needsCorrection(movement);

  if (isReversing && canReverse) {
    return (
      <ReversalForm movement={movement} onSend={onSend} onCancel={() => setIsReversing(false)} />
    );
  }
  return (
    <>
      {!canReverse && (
        <Typography variant="caption" isCentered>
          {t("correction.useInstead")}
        </Typography>
      )}
      {movement.type === "topup" && (
        <PillButton
          variant="outline"
          isLarge
          icon={PencilIcon}
          label={t("correction.open")}
          onPress={() => navigation.navigate("CorrectTopup", { movement })}
        />
      )}
      {canReverse && (
        <PillButton
          variant="dangerOutline"
          isLarge
          icon={Undo2Icon}
          label={t("movement.reverse")}
          onPress={() => setIsReversing(true)}
        />
      )}
    </>
  );
}
