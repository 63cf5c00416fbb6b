import { isAppOutdated } from "@naqra/domain/appVersion";
import { useNavigation } from "@react-navigation/native";
import { useDevices } from "../../hooks/queries/devices.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Warns while a bound device runs an app older than `featureVersion`, which added a feature. */
export default function OutdatedPhonesNotice({ featureVersion }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data: devices = [] } = useDevices();
  const total = devices.filter(({ appVersion }) =>
    isAppOutdated(appVersion, featureVersion),
  ).length;
  if (total === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t("update.outdatedPhones", { total })}
      onPress={() => navigation.push("DevicesAndStaff")}
    />
  );
}
