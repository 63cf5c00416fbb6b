import { Modal, Pressable, StyleSheet } from "react-native";
import { theme } from "../../constants/theme.js";
import KeyboardReaderInput from "../reader/KeyboardReaderInput.js";
import DirectionView from "./DirectionView.js";

/** Covers the screen with a backdrop that closes on a press or on the Android back button. */
export default function ModalLayer({ onClose, style, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <DirectionView style={style}>
        <Pressable
          accessible={false}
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

const styles = StyleSheet.create({ backdrop: { backgroundColor: theme.colors.backdrop } });
