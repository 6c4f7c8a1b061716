import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../tokens";
import { useKeyboardHeight } from "./useKeyboardHeight";

/** The bottom padding of a footer. It omits the safe-area inset while the keyboard covers the system bar. */
export function useFooterPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight > 0 ? space.m : Math.max(bottom, space.m);
}
