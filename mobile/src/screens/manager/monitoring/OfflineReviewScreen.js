import { useState } from "react";
import TabbedLists from "../../../components/lists/TabbedLists.js";
import PendingReviewList from "../../../components/review/PendingReviewList.js";
import SyncFailureList from "../../../components/review/SyncFailureList.js";
import ScreenLayout from "../../../components/shell/ScreenLayout.js";
import { useLocale } from "../../../hooks/useLocale.js";

export default function OfflineReviewScreen({ route }) {
  const { t } = useLocale();
  const [tab, setTab] = useState(route.params?.tab ?? "pending");
  const tabs = [
    { value: "pending", label: t("review.pendingTab"), content: <PendingReviewList /> },
    { value: "failures", label: t("review.failuresTab"), content: <SyncFailureList /> },
  ];
  return (
    <ScreenLayout title={t("review.title")} hasList>
      <TabbedLists label={t("review.title")} tabs={tabs} value={tab} onChange={setTab} />
    </ScreenLayout>
  );
}
