import { ActivityIndicator, StyleSheet } from "react-native";
import { useCanReachServer } from "../../lib/device/ReachabilityProvider";
import { corners, palette, sizes, space } from "../../lib/tokens";
import { Icon, type IconName } from "./Icon";
import { HStack } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

const variants = {
  primary: { ink: palette.onDark, background: palette.action, edge: palette.action },
  plain: { ink: palette.ink, background: palette.card, edge: palette.buttonEdge },
  destructive: { ink: palette.danger, background: palette.card, edge: palette.buttonEdge },
  destructiveSolid: { ink: palette.onDark, background: palette.danger, edge: palette.danger },
  link: { ink: palette.action, background: "transparent", edge: "transparent" },
};

export type ButtonVariant = keyof typeof variants;

export interface ActionButtonProps {
  label: string;
  /** What screen readers say, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  small?: boolean;
  /** Shares the width of a row with its neighbours. */
  fill?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Ignores taps without looking disabled, for the moment in which a tap can only be a stray one. */
  ignoresTaps?: boolean;
  /** It needs the server, so it is disabled offline. */
  online?: boolean;
}

export function ActionButton({ label, onPress, variant = "plain", icon, small, fill, ...state }: ActionButtonProps) {
  const connected = useCanReachServer();
  const unavailable = Boolean(state.disabled) || (Boolean(state.online) && !connected);
  const { ink, background, edge } = variants[variant];
  return (
    <Tappable
      onPress={onPress}
      disabled={unavailable || Boolean(state.loading) || state.ignoresTaps}
      aria-label={state.accessibilityLabel ?? label}
      aria-busy={state.loading}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: edge },
        !small && styles.regular,
        fill && { flexGrow: variant === "primary" ? 2 : 1 },
        unavailable && styles.unavailable,
      ]}
    >
      {/* Android flattens a layout-only view, and can crash if `opacity` unflattens it while its screen closes. */}
      <HStack collapsable={false} style={[styles.face, state.loading && styles.hidden]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Txt as={small ? "label" : "strong"} color={ink} centred>
          {label}
        </Txt>
      </HStack>
      {state.loading && <ActivityIndicator color={ink} style={StyleSheet.absoluteFill} aria-hidden />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: corners.round,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    maxWidth: "100%",
  },
  regular: { minHeight: sizes.control },
  face: { justifyContent: "center", gap: 6 },
  hidden: { opacity: 0 },
  unavailable: { opacity: 0.45 },
});
