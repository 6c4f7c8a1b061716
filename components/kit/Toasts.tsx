import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react";
import { StyleSheet, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import type { ToastAction } from "../../lib/announce";
import { useOnline } from "../../lib/device/useOnline";
import { palette, space } from "../../lib/tokens";
import { Icon } from "./Icon";
import { HStack } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

/** Clears the bottom bar, and a footer of one row before it has been measured. */
const MIN_CLEARANCE = 76;

/** The heights of the mounted footers, by footer ID. */
type FooterHeights = Record<string, number>;

const SetFooterHeightsContext = createContext<Dispatch<SetStateAction<FooterHeights>> | null>(null);

/** Returns the `onLayout` handler for a footer that toasts must stay above. */
export function useToastClearance() {
  const footerId = useId();
  const setFooterHeights = use(SetFooterHeightsContext);

  useEffect(
    () => () => setFooterHeights?.(({ [footerId]: _removed, ...otherHeights }) => otherHeights),
    [footerId, setFooterHeights],
  );

  return ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setFooterHeights?.((heights) => ({ ...heights, [footerId]: layout.height }));
}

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

const ToastBar = ({ type, text1, isVisible, props, hide, marginBottom }: ToastProps & { marginBottom: number }) => (
  <HStack aria-hidden={!isVisible} style={[styles.toast, { marginBottom }]}>
    <HStack role="status" style={styles.message}>
      <Icon name={type === "error" ? "alert-circle" : "check"} size={16} color={palette.onDark} />
      <Txt as="label" color={palette.onDark}>
        {text1}
      </Txt>
    </HStack>
    {isVisible && props.actions?.map((action) => <ToastButton key={action.label} action={action} hide={hide} />)}
  </HStack>
);

/** Shows toasts over `children`, above their tallest footer. */
export function ToastHost({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeights, setFooterHeights] = useState<FooterHeights>({});
  // Applied as a margin: `bottomOffset` is read when a toast is shown, which can precede the next screen's layout.
  const clearance = Math.max(bottom + MIN_CLEARANCE, ...Object.values(footerHeights));
  const renderToast = (props: ToastProps) => <ToastBar {...props} marginBottom={clearance} />;

  return (
    <SetFooterHeightsContext value={setFooterHeights}>
      {children}
      <Toast
        config={{ success: renderToast, error: renderToast }}
        position="bottom"
        bottomOffset={space.m}
        visibilityTime={3000}
        swipeable={false}
      />
    </SetFooterHeightsContext>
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
  button: { alignItems: "center", paddingHorizontal: space.xs },
  disabled: { opacity: 0.45 },
});
