import { ActivityIndicator } from "react-native";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import { useTheme } from "../../hooks/useTheme.js";
import DialogFrame from "../ui/DialogFrame.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

function describeProgress(t, byteCount) {
  if (byteCount === 0) return t("download.preparing");
  return byteCount < 1e6
    ? t("download.kilobytes", { size: Math.ceil(byteCount / 1e3) })
    : t("download.megabytes", { size: (byteCount / 1e6).toFixed(1) });
}

function DownloadProgress({ download: { byteCount, isComplete, cancel } }) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const setDownload = useOverlay((overlay) => overlay.setDownload);
  const closeDialog = isComplete ? () => setDownload(null) : cancel;
  // A locked phone suspends the download.
  useKeepAwake("download");

  return (
    <DialogFrame
      title={isComplete ? t("download.ready") : t("download.title")}
      onClose={closeDialog}
    >
      {!isComplete && (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t("download.title")} />
      )}
      <Typography isCentered color={colors.secondaryStrong}>
        {describeProgress(t, byteCount)}
      </Typography>
      <PillButton
        variant="outline"
        label={isComplete ? t("common.close") : t("download.cancel")}
        onPress={closeDialog}
      />
    </DialogFrame>
  );
}

/** Shows the download of `useFileSharing`. Reports are streamed, so their total size is unknown. */
export default function DownloadDialog() {
  const download = useOverlay((overlay) => overlay.download);
  return download && <DownloadProgress download={download} />;
}
