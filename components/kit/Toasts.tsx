import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { palette, space } from "../../lib/tokens";
import { Icon } from "./Icon";
import { HStack } from "./layout";
import { Txt } from "./Txt";

const ABOVE_THE_BUTTONS = 88;

const drawToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>) => (
  <HStack role="status" aria-hidden={!isVisible} style={styles.toast}>
    <Icon name={type === "error" ? "alert-circle" : "check"} size={16} color={palette.onDark} />
    <Txt as="label" color={palette.onDark}>
      {text1}
    </Txt>
  </HStack>
);

const config = { success: drawToast, error: drawToast };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_THE_BUTTONS}
      visibilityTime={3000}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: "none",
    maxWidth: "90%",
    backgroundColor: palette.ink,
    borderRadius: space.xl,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
});
