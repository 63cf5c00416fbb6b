/** Replaces every icon in Jest. Icons make up much of each screen, and have no text or label. */
export default function IconMock() {
  return null;
}
