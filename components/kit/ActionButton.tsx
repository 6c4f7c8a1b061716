import { ActivityIndicator, StyleSheet } from "react-native";
import { useOnline } from "../../lib/device/useOnline";
import { corners, palette, sizes, space } from "../../lib/tokens";
import { Glyph, type GlyphName } from "./Glyph";
import { Across } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

const looks = {
  primary: { ink: palette.onDark, ground: palette.action, edge: palette.action },
  plain: { ink: palette.ink, ground: palette.card, edge: palette.buttonEdge },
  wary: { ink: palette.danger, ground: palette.card, edge: palette.buttonEdge },
  final: { ink: palette.onDark, ground: palette.danger, edge: palette.danger },
  link: { ink: palette.action, ground: "transparent", edge: "transparent" },
};

export type ButtonLook = keyof typeof looks;

export interface ActionButtonProps {
  label: string;
  /** What screen readers say, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  look?: ButtonLook;
  glyph?: GlyphName;
  small?: boolean;
  /** Shares the width of a row with its neighbours. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Ignores taps without looking disabled, for the moment in which a tap can only be a stray one. */
  held?: boolean;
  /** It needs the server, so it is disabled offline. */
  online?: boolean;
}

export function ActionButton({ label, onPress, look = "plain", glyph, small, fill, ...state }: ActionButtonProps) {
  const connected = useOnline();
  const unavailable = Boolean(state.disabled) || (Boolean(state.online) && !connected);
  const { ink, ground, edge } = looks[look];
  return (
    <Tappable
      onPress={onPress}
      disabled={unavailable || Boolean(state.busy) || state.held}
      aria-label={state.accessibilityLabel ?? label}
      aria-busy={state.busy}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: edge },
        !small && styles.regular,
        fill && { flexGrow: look === "primary" ? 2 : 1 },
        unavailable && styles.unavailable,
      ]}
    >
      <Across style={[styles.face, state.busy && styles.hidden]}>
        {glyph && <Glyph name={glyph} size={16} color={ink} />}
        <Txt as={small ? "label" : "strong"} color={ink} centred>
          {label}
        </Txt>
      </Across>
      {state.busy && <ActivityIndicator color={ink} style={StyleSheet.absoluteFill} aria-hidden />}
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
