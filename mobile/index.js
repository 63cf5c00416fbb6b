import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createNativeAdapters } from "./src/adapters/createNativeAdapters.js";
import App from "./src/App.js";

// App hides the splash screen once fonts and stored state are loaded.
SplashScreen.preventAutoHideAsync();

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
