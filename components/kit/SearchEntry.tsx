import { StyleSheet, TextInput } from "react-native";
import { corners, palette, sizes, space } from "../../lib/tokens";
import { entryStyles } from "./EntryFrame";
import { Glyph } from "./Glyph";
import { GlyphButton } from "./GlyphButton";
import { Across, Down } from "./layout";

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchEntry({ label, placeholder = label, value, onChange }: Props) {
  return (
    <Across>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.hint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[entryStyles.box, entryStyles.text, styles.input]}
      />
      <Down style={styles.lens}>
        <Glyph name="search" size={16} />
      </Down>
      {value !== "" && (
        <Down style={styles.clear}>
          <GlyphButton glyph="x" size={16} label="Clear search" onPress={() => onChange("")} />
        </Down>
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    borderRadius: corners.round,
    borderColor: palette.buttonEdge,
    paddingHorizontal: sizes.touch,
  },
  lens: { position: "absolute", left: space.l, pointerEvents: "none" },
  clear: { position: "absolute", right: 2 },
});
