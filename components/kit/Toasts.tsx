import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import type { ToastAction } from "../../lib/announce";
import { useOnline } from "../../lib/device/useOnline";
import { palette, space } from "../../lib/tokens";
import { Icon } from "./Icon";
import { HStack } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

const FOOTER_CLEARANCE = 88;

type ToastProps = ToastConfigParams<{ actions?: ToastAction[] }>;

function ToastButton({ action, hide }: { action: ToastAction; hide: () => void }) {
  const isDisabled = !useOnline() && action.needsConnection;

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <Tappable disabled={isDisabled} onPress={runAction} style={[styles.button, isDisabled && styles.disabled]}>
      <Txt as="strong" color={palette.actionOnDark}>
        {action.label}
      </Txt>
    </Tappable>
  );
}

const renderToast = ({ type, text1, isVisible, props, hide }: ToastProps) => (
  <HStack aria-hidden={!isVisible} style={styles.toast}>
    <HStack role="status" style={styles.message}>
      <Icon name={type === "error" ? "alert-circle" : "check"} size={16} color={palette.onDark} />
      <Txt as="label" color={palette.onDark}>
        {text1}
      </Txt>
    </HStack>
    {isVisible && props.actions?.map((action) => <ToastButton key={action.label} action={action} hide={hide} />)}
  </HStack>
);

const config = { success: renderToast, error: renderToast };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + FOOTER_CLEARANCE}
      visibilityTime={3000}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  // Only the buttons take touches, so that a toast never blocks the screen under it.
  toast: {
    pointerEvents: "box-none",
    maxWidth: "92%",
    backgroundColor: palette.ink,
    borderRadius: space.xl,
    paddingHorizontal: space.l,
  },
  message: { pointerEvents: "none", flexShrink: 1, paddingVertical: space.m },
  button: { alignItems: "center" },
  disabled: { opacity: 0.45 },
});
