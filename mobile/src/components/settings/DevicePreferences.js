import MoonIcon from "lucide-react-native/icons/moon";
import SunIcon from "lucide-react-native/icons/sun";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useFeedback } from "../../hooks/useFeedback.js";
import { useLocale } from "../../hooks/useLocale.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { useTheme } from "../../hooks/useTheme.js";
import SwitchRow from "../fields/SwitchRow.js";
import Panel from "../ui/Panel.js";
import SegmentedControl from "../ui/SegmentedControl.js";

/** The settings that apply to this phone only. */
export default function DevicePreferences() {
  const { t } = useLocale();
  const { name: appearanceName } = useTheme();
  const role = useDeviceRole();
  const playFeedback = useFeedback();
  const { isMuted, isQuickSale, savePreferences } = usePreferences();

  function setSoundEnabled(isEnabled) {
    savePreferences({ isMuted: !isEnabled });
    // The sample lets the user check the volume.
    if (isEnabled) playFeedback("success");
  }

  return (
    <>
      <Panel title={t("settings.appearance")}>
        <SegmentedControl
          label={t("settings.appearance")}
          options={[
            { value: "light", label: t("settings.appearances.light"), icon: SunIcon },
            { value: "dark", label: t("settings.appearances.dark"), icon: MoonIcon },
          ]}
          value={appearanceName}
          onChange={(appearance) => savePreferences({ appearance })}
        />
      </Panel>
      <Panel hasRows>
        <SwitchRow
          title={t("settings.sounds")}
          subtitle={t("settings.soundsHint")}
          value={!isMuted}
          onChange={setSoundEnabled}
        />
        {role === "stand" && (
          <SwitchRow
            title={t("settings.quickSale")}
            subtitle={t("settings.quickSaleHint")}
            value={isQuickSale}
            onChange={(isEnabled) => savePreferences({ isQuickSale: isEnabled })}
          />
        )}
      </Panel>
    </>
  );
}
