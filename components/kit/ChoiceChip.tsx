import { StyleSheet, View } from "react-native";
import { corners, palette, space } from "../../lib/tokens";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** "checkbox" where several can be chosen at once. */
  role?: "radio" | "checkbox";
}

export function ChoiceChip({ label, selected, onPress, role = "radio" }: Props) {
  return (
    <Tappable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Txt as="label" color={selected ? palette.onDark : palette.ink} centred>
          {label}
        </Txt>
      </View>
    </Tappable>
  );
}

export function ChipGroup({ label, children }: React.PropsWithChildren<{ label: string }>) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: 3 },
  chip: {
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.inset,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  selected: { backgroundColor: palette.ink, borderColor: palette.ink },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s },
});
