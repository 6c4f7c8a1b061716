import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// The events that KeyboardAvoidingView uses, so that both update in one frame. Android sends no "will" events.
const SHOW_EVENT = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
const HIDE_EVENT = Platform.OS === "ios" ? "keyboardWillHide" : "keyboardDidHide";

/** The height of the software keyboard in points, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const showSubscription = Keyboard.addListener(SHOW_EVENT, (event) => setHeight(event.endCoordinates.height));
    const hideSubscription = Keyboard.addListener(HIDE_EVENT, () => setHeight(0));
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, []);
  return height;
}
