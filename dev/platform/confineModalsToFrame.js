/**
 * react-native-web appends each Modal to the body with fixed positioning, where it would cover the
 * control panel. Paint containment makes its container the containing block instead.
 */
export function confineModalsToFrame({ x, y, width, height, borderRadius }) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    body > div:not([id], [class]) {
      position: fixed;
      left: ${x}px;
      top: ${y}px;
      width: ${width}px;
      height: ${height}px;
      border-radius: ${borderRadius}px;
      contain: paint;
      pointer-events: none;
    }
    body > div:not([id], [class]) > * {
      pointer-events: auto;
    }
  `);
  document.adoptedStyleSheets = [styleSheet];
}
