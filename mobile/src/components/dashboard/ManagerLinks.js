import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { MENU_GROUPS_BY_ROLE } from "../../constants/menuLinks.js";
import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Panel from "../ui/Panel.js";
import Typography from "../ui/Typography.js";

/** The manager's menu, with one panel for each group. */
function ManagerLinks() {
  const { t } = useLocale();
  const navigation = useNavigation();

  function renderLink({ screen, icon, titleKey }) {
    return (
      <ListRow
        key={screen}
        icon={icon}
        title={t(titleKey)}
        onPress={() => navigation.navigate(screen)}
      />
    );
  }

  return (
    <>
      <Typography variant="heading" role="heading">
        {t("dashboard.manage")}
      </Typography>
      {MENU_GROUPS_BY_ROLE.manager.map(({ titleKey, links }) => (
        <Panel key={titleKey} title={t(titleKey)} hasRows>
          {links.map(renderLink)}
        </Panel>
      ))}
    </>
  );
}

// The dashboard renders again for each live update.
export default memo(ManagerLinks);
