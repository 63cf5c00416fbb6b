// These libraries only draw or animate, and have hundreds of files that Jest would have to compile.
// The browser tests run the real ones.
jest.mock("react-native-chart-kit/v2", () => ({ BarChart: "BarChart" }));
jest.mock("react-native-gesture-handler", () => ({ GestureHandlerRootView: "View" }));
jest.mock("react-native-reanimated", () => ({
  View: "View",
  useAnimatedStyle: (getStyle) => getStyle(),
  useSharedValue: (value) => ({ get: () => value, set() {} }),
  withRepeat: (animation) => animation,
  withTiming: (value) => value,
}));
jest.mock("react-native-svg", () => ({
  __esModule: true,
  default: "Svg",
  Svg: "Svg",
  Circle: "Circle",
  Defs: "Defs",
  G: "G",
  LinearGradient: "LinearGradient",
  Path: "Path",
  Rect: "Rect",
  Stop: "Stop",
}));
jest.mock("react-native-svg/css", () => ({}));

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The preset wraps each View and Text in a class component, and each export is a getter that calls
// `require`. Both are slow in Jest, so the exports that every screen uses become plain values.
jest.mock("react-native", () => {
  const ReactNative = jest.requireActual("react-native");
  return Object.defineProperties(ReactNative, {
    View: { value: "View" },
    Text: { value: "Text" },
    Pressable: { value: ReactNative.Pressable },
    StyleSheet: { value: ReactNative.StyleSheet },
    useWindowDimensions: { value: ReactNative.useWindowDimensions },
  });
});
