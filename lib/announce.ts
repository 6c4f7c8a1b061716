import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const ACTION_TOAST_DURATION_MS = 8000;

export interface ToastAction {
  label: string;
  /** Disables it offline. */
  needsConnection?: boolean;
  onPress: () => void;
}

/** Shows `message` in a toast, and has the screen reader say it. */
export function announce(message: string, type: "success" | "error" = "success") {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces a success in a toast with buttons, which stays long enough to reach them. */
export function announceWithActions(message: string, actions: ToastAction[]) {
  Toast.show({ type: "success", text1: message, props: { actions }, visibilityTime: ACTION_TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Has a phone's screen reader say a message when it appears, as `role="alert"` does in a browser. */
export function useScreenReaderAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
