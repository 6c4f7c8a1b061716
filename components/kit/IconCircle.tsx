import { StyleSheet, View } from "react-native";
import { corners, tones, type Tone } from "../../lib/tokens";
import { Icon, type IconName } from "./Icon";

export function IconCircle({ icon, tone = "quiet", size = 36 }: { icon: IconName; tone?: Tone; size?: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={Math.round(size * 0.47)} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corners.round, alignItems: "center", justifyContent: "center" },
});
