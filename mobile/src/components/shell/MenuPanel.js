import { useNavigation } from "@react-navigation/native";
import LanguagesIcon from "lucide-react-native/icons/languages";
import LockIcon from "lucide-react-native/icons/lock";
import XIcon from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MENU_GROUPS_BY_ROLE } from "../../constants/menuLinks.js";
import { theme } from "../../constants/theme.js";
import { useDeviceRole } from "../../hooks/useDeviceRole.js";
import { useLanguageToggle } from "../../hooks/useLanguageToggle.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useQueueStatus } from "../../hooks/useQueueStatus.js";
import { useSession } from "../../hooks/useSession.js";
import { useSignedInStaff } from "../../hooks/useSignedInStaff.js";
import { useStand } from "../../hooks/useStand.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";
import ListRow from "../lists/ListRow.js";
import BrandMark from "../ui/BrandMark.js";
import ButtonRow from "../ui/ButtonRow.js";
import IconButton from "../ui/IconButton.js";
import ModalLayer from "../ui/ModalLayer.js";
import PillButton from "../ui/PillButton.js";
import Typography from "../ui/Typography.js";

const PANEL_WIDTH = 296;
const SLIDE_DURATION_MS = 180;

export default function MenuPanel({ onClose }) {
  const { styles } = useTheme(createStyles);
  const { t, isRtl } = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const venue = useVenue();
  const stand = useStand();
  const staffMember = useSignedInStaff();
  const role = useDeviceRole();
  const isOffline = useQueueStatus((status) => status.isOffline);
  const lockDevice = useSession((session) => session.lockDevice);
  const toggleLanguage = useLanguageToggle();
  const offset = useSharedValue(isRtl ? PANEL_WIDTH : -PANEL_WIDTH);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  function selectItem(action) {
    onClose();
    action();
  }

  function renderLink({ screen, icon, titleKey, needsConnection }) {
    return (
      <ListRow
        key={screen}
        icon={icon}
        title={t(titleKey)}
        hasChevron={false}
        isDisabled={needsConnection && isOffline}
        onPress={() => selectItem(() => navigation.navigate(screen))}
      />
    );
  }

  function renderGroup({ titleKey, links }, index) {
    return (
      <View key={index}>
        {titleKey && (
          <Typography variant="label" role="heading" style={styles.groupTitle}>
            {t(titleKey)}
          </Typography>
        )}
        {links.filter((link) => link.isAvailable?.(venue, stand) ?? true).map(renderLink)}
      </View>
    );
  }

  return (
    <ModalLayer onClose={onClose}>
      <Animated.View
        style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }, slideStyle]}
      >
        <View style={styles.header}>
          <BrandMark size={40} />
          <View style={styles.names}>
            <Typography variant="strong" numberOfLines={1}>
              {venue.name}
            </Typography>
            <Typography variant="caption" numberOfLines={1}>
              {staffMember.name}
            </Typography>
          </View>
          <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.items}>
          {MENU_GROUPS_BY_ROLE[role].map(renderGroup)}
        </ScrollView>
        <View style={[styles.items, styles.footer]}>
          <ButtonRow>
            <PillButton
              variant="outline"
              icon={LockIcon}
              label={t("menu.switchPerson")}
              onPress={() => selectItem(lockDevice)}
            />
            <PillButton
              variant="outline"
              icon={LanguagesIcon}
              label={t("common.otherLanguage")}
              onPress={() => selectItem(toggleLanguage)}
            />
          </ButtonRow>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      width: PANEL_WIDTH,
      borderTopEndRadius: theme.radii.panel,
      borderBottomEndRadius: theme.radii.panel,
      backgroundColor: colors.panel,
    },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: theme.spacing.gap,
      paddingVertical: theme.spacing.tight,
      paddingStart: theme.spacing.screen,
      paddingEnd: 4,
      borderBottomWidth: 1,
      borderColor: colors.muted,
    },
    names: { flex: 1 },
    items: { paddingHorizontal: theme.spacing.screen, paddingVertical: 4 },
    groupTitle: { paddingTop: theme.spacing.gap },
    footer: {
      paddingVertical: theme.spacing.gap,
      borderTopWidth: 1,
      borderColor: colors.muted,
    },
  });
