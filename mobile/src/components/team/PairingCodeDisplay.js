import { formatPairingCode } from "@naqra/domain/pairingCode";
import Share2Icon from "lucide-react-native/icons/share-2";
import { StyleSheet, View } from "react-native";
import { theme } from "../../constants/theme.js";
import { useTextSharing } from "../../hooks/queries/pairingCodes.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

export default function PairingCodeDisplay({ code, pairingCode: { role, standName, expiresAt } }) {
  const { colors, styles } = useTheme(createStyles);
  const { t } = useLocale();
  const { formatStandName, formatTime } = useFormatters();
  const venue = useVenue();
  const sharing = useTextSharing();
  const targetName = formatStandName(standName) ?? t(`pairing.newTargets.${role}`);
  // On its own line and without a space, the code cannot be reordered in a right-to-left message.
  const message = `${t("pairing.message", { venue: venue.name, stand: targetName })}\n${code}`;

  return (
    <>
      <Panel>
        <Typography variant="lead" isCentered>
          {targetName}
        </Typography>
        <View style={[styles.code, { direction: "ltr" }]}>
          <Typography
            variant="result"
            color={colors.primary}
            isCentered
            selectable
            style={styles.codeText}
          >
            {formatPairingCode(code)}
          </Typography>
        </View>
        <Typography variant="caption" isCentered>
          {t("pairing.expires", { time: formatTime(expiresAt) })}
        </Typography>
        <PillButton
          icon={Share2Icon}
          label={t("pairing.share")}
          onPress={() => sharing.runAction(message)}
        />
      </Panel>
      <Notice message={t("pairing.shownOnce")} />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    code: {
      paddingVertical: theme.spacing.screen,
      borderRadius: theme.radii.tile,
      backgroundColor: colors.tint,
    },
    codeText: { writingDirection: "ltr" },
  });
