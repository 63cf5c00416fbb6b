import { useState } from "react";
import ActivityEntryList from "../../../components/activity/ActivityEntryList.js";
import StaffCorrectionList from "../../../components/activity/StaffCorrectionList.js";
import TabbedLists from "../../../components/lists/TabbedLists.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function ActivityLogScreen() {
  const { t } = useLocale();
  const [tab, setTab] = useState("changes");
  const tabs = [
    { value: "changes", label: t("activity.changes"), content: <ActivityEntryList /> },
    { value: "corrections", label: t("activity.corrections"), content: <StaffCorrectionList /> },
  ];
  return (
    <ScreenLayout title={t("activity.title")} hasList>
      <TabbedLists label={t("activity.title")} tabs={tabs} value={tab} onChange={setTab} />
    </ScreenLayout>
  );
}
