import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { theme } from "../constants/theme.js";
import { useDeviceRole } from "../hooks/useDeviceRole.js";
import { useLocale } from "../hooks/useLocale.js";
import { useOverlay } from "../hooks/useOverlay.js";
import { useSignedInStaff } from "../hooks/useSignedInStaff.js";
import { SCREEN_GROUPS } from "./screenGroups.js";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.screen },
};

// A transition on these screens would delay every sale.
const INSTANT_SCREEN_NAMES = ["Armed", "Result", "ShowGuest"];

function useScreenGroupName() {
  const role = useDeviceRole();
  const staffMember = useSignedInStaff();
  if (!role) return "setup";
  return staffMember ? role : "locked";
}

/** A change of group discards the stack, so the back button cannot pass PIN lock or sign-in. */
export default function RootNavigator() {
  const { t, direction } = useLocale();
  const hideErrorToast = useOverlay((overlay) => overlay.hideErrorToast);
  const groupName = useScreenGroupName();

  return (
    <NavigationContainer
      key={groupName}
      direction={direction}
      theme={NAVIGATION_THEME}
      onStateChange={hideErrorToast}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: t("app.name") }}>
        {Object.entries(SCREEN_GROUPS[groupName]).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: INSTANT_SCREEN_NAMES.includes(name) ? "none" : "default" }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
