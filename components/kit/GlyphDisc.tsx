import { StyleSheet, View } from "react-native";
import { corners, tones, type Tone } from "../../lib/tokens";
import { Glyph, type GlyphName } from "./Glyph";

export function GlyphDisc({ glyph, tone = "quiet", size = 36 }: { glyph: GlyphName; tone?: Tone; size?: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].ground }]}>
      <Glyph name={glyph} size={Math.round(size * 0.47)} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corners.round, alignItems: "center", justifyContent: "center" },
});
