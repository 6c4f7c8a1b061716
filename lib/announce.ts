import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** A passing word on something that has just happened, for eyes and for screen readers. */
export function announce(message: string, type: "success" | "error" = "success") {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Has a phone's screen reader say a message when it appears, as `role="alert"` does in a browser. */
export function useScreenReaderAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
