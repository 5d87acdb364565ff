import { useEffect } from "react";
import { Modal } from "react-native";

/** The browser's Back closes it and goes no further, as Android's does. */
export const Overlay = ({ label, onClose, children }) => {
  useEffect(() => {
    const closeOnBack = (event) => {
      if (event.navigationType !== "traverse" || !event.userInitiated) return;
      event.preventDefault();
      onClose();
    };
    window.navigation?.addEventListener("navigate", closeOnBack);
    return () => window.navigation?.removeEventListener("navigate", closeOnBack);
  }, [onClose]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
};
