import { MIN_ENTRANCE_QUERY_LENGTH } from "@naqra/domain/limits";
import SearchIcon from "lucide-react-native/icons/search";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import CardSearchList from "../../components/cards/CardSearchList.js";
import ScreenLayout from "../../components/shell/ScreenLayout.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";

export default function FindLostCardScreen({ navigation }) {
  const { t } = useLocale();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const promptProps = isOffline
    ? { icon: WifiOffIcon, title: t("replace.needsConnection") }
    : { icon: SearchIcon, title: t("replace.find"), message: t("replace.findHint") };

  return (
    <ScreenLayout title={t("replace.title")} hasList>
      <CardSearchList
        minQueryLength={MIN_ENTRANCE_QUERY_LENGTH}
        promptProps={promptProps}
        onSelect={(uid, cardId) => navigation.navigate("ReplaceCard", { uid, cardId })}
      />
    </ScreenLayout>
  );
}
