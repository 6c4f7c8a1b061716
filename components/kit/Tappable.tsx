import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { sizes } from "../../lib/tokens";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...props }: Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: "center" },
        style,
        pressed && { opacity: 0.6 },
      ]}
    />
  );
}
