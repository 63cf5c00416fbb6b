import { Modal, StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import KeyboardReaderInput from "../reader/KeyboardReaderInput.js";
import DirectionView from "./DirectionView.js";
import Touchable from "./Touchable.js";

/** Covers the screen with a backdrop that closes on a press or on the Android back button. */
export default function ModalLayer({ onClose, style, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <DirectionView style={style}>
        <Touchable
          isSurface
          aria-hidden
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
        <KeyboardReaderInput isInModal />
      </DirectionView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({ backdrop: { backgroundColor: colors.backdrop } });
