import { createContext, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Toast } from "./Toast";
import { RaiseToastContext } from "./ToastFloor";

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 8000;

const ToastContext = createContext(null);

/** `toast({ message, actions: [{ title, onPress }], failed })` replaces the one on screen; `toast(null)` hides it. */
export const useToast = () => useContext(ToastContext);

export const Toasts = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [floor, setFloor] = useState(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.actions?.length || toast.failed ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = ({ onPress }) => {
    setToast(null);
    onPress();
  };

  return (
    <ToastContext value={setToast}>
      <RaiseToastContext value={setFloor}>{children}</RaiseToastContext>
      {toast && <Toast {...toast} above={floor?.height ?? 0} onAction={act} />}
    </ToastContext>
  );
};
