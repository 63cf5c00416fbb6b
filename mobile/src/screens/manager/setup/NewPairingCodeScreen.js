import { getDeviceRole } from "@naqra/domain/roles";
import DoorOpenIcon from "lucide-react-native/icons/door-open";
import PlusIcon from "lucide-react-native/icons/plus";
import StoreIcon from "lucide-react-native/icons/store";
import { useState } from "react";
import ListRow from "../../../components/lists/ListRow.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import PairingCodeDisplay from "../../../components/team/PairingCodeDisplay.js";
import Panel from "../../../components/ui/Panel.js";
import PillButton from "../../../components/ui/PillButton.js";
import QueryView from "../../../components/ui/QueryView.js";
import { usePairingCodeCreation } from "../../../hooks/queries/pairingCodes.js";
import { useStands } from "../../../hooks/queries/stands.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function NewPairingCodeScreen({ navigation }) {
  const { t } = useLocale();
  const standsQuery = useStands();
  const creation = usePairingCodeCreation();
  const [createdCode, setCreatedCode] = useState(null);

  function renderTarget({ role, standId = null, icon, title = t(`pairing.newTargets.${role}`) }) {
    return (
      <ListRow
        key={standId ?? role}
        icon={icon}
        title={title}
        isDisabled={creation.isPending}
        onPress={() => creation.runAction({ role, standId }, setCreatedCode)}
      />
    );
  }

  function renderTargets(stands) {
    const hasEntrance = stands.some((stand) => stand.kind === "entrance");
    return (
      <Panel title={t("pairing.chooseTarget")} hasRows>
        {renderTarget({ role: "stand", icon: PlusIcon })}
        {!hasEntrance && renderTarget({ role: "entrance", icon: DoorOpenIcon })}
        {stands.map((stand) =>
          renderTarget({
            role: getDeviceRole(stand),
            standId: stand.id,
            icon: stand.kind === "entrance" ? DoorOpenIcon : StoreIcon,
            title: stand.name,
          }),
        )}
      </Panel>
    );
  }

  return (
    <ScreenLayout
      title={t("pairing.new")}
      footer={
        createdCode && (
          <PillButton
            variant="outline"
            isLarge
            label={t("common.done")}
            onPress={navigation.goBack}
          />
        )
      }
    >
      {createdCode ? (
        <PairingCodeDisplay {...createdCode} />
      ) : (
        <QueryView query={standsQuery}>{renderTargets}</QueryView>
      )}
    </ScreenLayout>
  );
}
