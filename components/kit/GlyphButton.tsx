import { StyleSheet, View } from "react-native";
import { corners, palette } from "../../lib/tokens";
import { Glyph, type GlyphName } from "./Glyph";
import { Tappable } from "./Tappable";

interface Props {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  size?: number;
  ringed?: boolean;
  /** A dot for something unseen. The label must say so too. */
  marked?: boolean;
}

export function GlyphButton({ glyph, label, onPress, size = 20, ringed, marked }: Props) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, ringed && styles.ring]}>
      <Glyph name={glyph} size={size} color={palette.ink} />
      {marked && <View style={styles.mark} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: corners.round },
  ring: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.edge },
  mark: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: palette.action,
  },
});
