import { StyleSheet, View } from "react-native";
import { corners, palette } from "../../lib/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  outlined?: boolean;
  /** A dot for something unseen. The label must say so too. */
  marked?: boolean;
}

export function IconButton({ icon, label, onPress, size = 20, outlined, marked }: Props) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, outlined && styles.ring]}>
      <Icon name={icon} size={size} color={palette.ink} />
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
