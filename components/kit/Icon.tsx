import Feather from "@expo/vector-icons/Feather";
import { palette } from "../../lib/tokens";

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 18, color = palette.second }: { name: IconName; size?: number; color?: string }) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
