import { Modal } from "react-native";

/** Covers the whole app while mounted. `onClose` answers Android's back button. */
export const Overlay = ({ label, onClose, children }) => (
  <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
