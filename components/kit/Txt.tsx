import { Text, type TextProps } from "react-native";
import { DEFAULT_MAX_FONT_SCALE, maxFontScales, palette, textStyles } from "../../lib/tokens";

interface Props extends TextProps {
  as?: keyof typeof textStyles;
  color?: string;
  /** Takes the room that is left in a row, and wraps within it. */
  fill?: boolean;
  centred?: boolean;
}

export function Txt({ as = "body", color, fill, centred, style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[as] ?? DEFAULT_MAX_FONT_SCALE}
      {...props}
      style={[
        { color: palette.ink, flexShrink: 1, minWidth: 0 },
        textStyles[as],
        color !== undefined && { color },
        fill && { flex: 1 },
        centred && { textAlign: "center" },
        style,
      ]}
    />
  );
}
