import { useNavigation } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import DoorOpenIcon from "lucide-react-native/icons/door-open";
import NfcIcon from "lucide-react-native/icons/nfc";
import StoreIcon from "lucide-react-native/icons/store";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Panel from "../ui/Panel.js";

/** A step is complete when the dashboard's field `flagName` is true. */
const STEPS = [
  { name: "cards", flagName: "hasCards", icon: CreditCardIcon, screen: "Cards" },
  { name: "entrance", flagName: "hasEntranceDevice", icon: DoorOpenIcon, screen: "NewPairingCode" },
  { name: "stand", flagName: "hasStandDevice", icon: StoreIcon, screen: "NewPairingCode" },
  { name: "charge", flagName: "hasCharges", icon: NfcIcon, screen: "Movements" },
];

export default function FirstStepsPanel({ dashboard }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function renderStep({ name, flagName, icon, screen }) {
    const statusProps = dashboard[flagName]
      ? { icon: CheckIcon, tone: "primary", subtitle: t("common.done") }
      : { icon, tone: "neutral", subtitle: t(`firstSteps.hints.${name}`) };
    return (
      <ListRow
        key={name}
        {...statusProps}
        title={t(`firstSteps.names.${name}`)}
        onPress={() => navigation.navigate(screen)}
      />
    );
  }

  return (
    <Panel title={t("firstSteps.title")} hasRows>
      {STEPS.map(renderStep)}
    </Panel>
  );
}
