import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSpoken } from "../../lib/announce";
import { corners, palette, sizes, space, textStyles } from "../../lib/tokens";
import { Across, Down } from "./layout";
import { RevealContext } from "./Scroller";
import { Txt } from "./Txt";

export interface Labelled {
  label: string;
  hint?: string;
}

interface Props extends PropsWithChildren, Labelled {
  error?: string;
  summons?: number;
  /** Sits at the right, below the input. */
  corner?: ReactNode;
  onLabelPress?: () => void;
}

/** The label above an input and the error below it. */
export function EntryFrame({ label, hint, error, summons, corner, onLabelPress, children }: Props) {
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  const [message, help] = error?.split("\n") ?? [];

  useSpoken(error && `${label}: ${error}`);
  useEffect(() => {
    if (summons && frame.current) reveal?.(frame.current);
  }, [summons, reveal]);

  const problem = message && (
    <Down role="alert">
      <Txt as="label" color={palette.danger}>
        {message}
      </Txt>
      {help && <Txt as="detail">{help}</Txt>}
    </Down>
  );
  const below = problem ?? (hint && <Txt as="fine">{hint}</Txt>);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Txt as="detail" aria-hidden suppressHighlighting onPress={onLabelPress}>
        {label}
      </Txt>
      {children}
      {below || corner ? (
        <Across align="flex-start">
          <Down fill>{below}</Down>
          {corner}
        </Across>
      ) : null}
    </View>
  );
}

export const entryStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    borderRadius: corners.input,
    paddingHorizontal: space.m,
  },
  text: { fontFamily: textStyles.body.fontFamily, fontSize: textStyles.body.fontSize, color: palette.ink },
  wrong: { borderColor: palette.danger },
});

const styles = StyleSheet.create({ frame: { gap: space.xs } });
