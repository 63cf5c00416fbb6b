import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { PressGuardContext } from "../../hooks/useGuardedPress.js";
import { RuntimeContext } from "../../hooks/useRuntime.js";
import { createPressGuard } from "../../lib/createPressGuard.js";
import DirectionView from "../ui/DirectionView.js";
import LocaleProvider from "./LocaleProvider.js";
import ThemeProvider from "./ThemeProvider.js";

export default function AppProviders({ runtime, children }) {
  const [pressGuard] = useState(() => createPressGuard(runtime.adapters));
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LocaleProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <PressGuardContext value={pressGuard}>
                    <DirectionView>{children}</DirectionView>
                  </PressGuardContext>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LocaleProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
