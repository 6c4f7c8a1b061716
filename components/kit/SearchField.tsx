import { StyleSheet, TextInput } from "react-native";
import { corners, palette, sizes, space } from "../../lib/tokens";
import { fieldStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { HStack, VStack } from "./layout";

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, placeholder = label, value, onChange, onFocus }: Props) {
  return (
    <HStack>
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
        onFocus={onFocus}
        style={[fieldStyles.box, fieldStyles.text, styles.input]}
      />
      <VStack style={styles.lens}>
        <Icon name="search" size={16} />
      </VStack>
      {value !== "" && (
        <VStack style={styles.clear}>
          <IconButton icon="x" size={16} label="Clear search" onPress={() => onChange("")} />
        </VStack>
      )}
    </HStack>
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
