import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ToastMessage from "../components/shell/ToastMessage.js";
import { useDeviceRole } from "../hooks/useDeviceRole.js";
import { useLocale } from "../hooks/useLocale.js";
import { useSignedInStaff } from "../hooks/useSignedInStaff.js";
import { useTheme } from "../hooks/useTheme.js";
import { SCREEN_GROUPS } from "./screenGroups.js";
import UpdateGate from "./UpdateGate.js";

const Stack = createNativeStackNavigator();

// A transition on these screens would delay every sale.
const INSTANT_SCREEN_NAMES = ["Armed", "Result", "ShowGuest"];

function renderHomeLayout({ children }) {
  return <UpdateGate>{children}</UpdateGate>;
}

function useScreenGroupName() {
  const role = useDeviceRole();
  const staffMember = useSignedInStaff();
  if (!role) return "setup";
  return staffMember ? role : "locked";
}

function useNavigationTheme() {
  const { name, colors } = useTheme();
  const baseTheme = name === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen } };
}

/** A change of group discards the stack, so the back button cannot pass PIN lock or sign-in. */
export default function RootNavigator() {
  const { t, direction } = useLocale();
  const groupName = useScreenGroupName();
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer key={groupName} direction={direction} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: t("app.name") }}>
        {Object.entries(SCREEN_GROUPS[groupName]).map(([name, component], index) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={index === 0 ? renderHomeLayout : undefined}
            options={{ animation: INSTANT_SCREEN_NAMES.includes(name) ? "none" : "default" }}
          />
        ))}
      </Stack.Navigator>
      <ToastMessage />
    </NavigationContainer>
  );
}
