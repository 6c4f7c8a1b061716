import { StyleSheet, View } from "react-native";
import { getInitials } from "../../domain/words/initials";
import { corners, tones } from "../../lib/tokens";
import { Txt } from "./Txt";

/** A person's initials. It is decorative, so their name must stand beside it. */
export function Avatar({ name, size = 28 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Txt as="badge" color={tones.moving.ink} allowFontScaling={false}>
        {getInitials(name)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: corners.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.moving.background,
  },
});
