/**
 * React Native treats a Text's `textAlign: "left"` as its parent's start side, and draws no focus
 * outline on a TextInput. This makes the browser do the same.
 */
export function matchNativeTextStyles() {
  const styleElement = document.createElement("style");
  styleElement.textContent = `
    [style*="text-align: left"]:not(input, textarea) {
      text-align: -webkit-match-parent !important;
      text-align: match-parent !important;
    }
    button { text-align: start; }
    input, textarea { outline: none; }
  `;
  document.head.append(styleElement);
}
