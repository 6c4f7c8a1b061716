import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { UserMessage } from "../../domain/refusals";
import { useScreenReaderAnnouncement } from "../../lib/announce";
import { corners, palette, sizes, space, textStyles } from "../../lib/tokens";
import { HStack, VStack } from "./layout";
import { ScrollIntoViewContext } from "./Scroller";
import { Txt } from "./Txt";

export interface LabelProps {
  label: string;
  hint?: string;
}

interface Props extends PropsWithChildren, LabelProps {
  error?: UserMessage;
  focusRequest?: number;
  /** Sits at the right, below the input. */
  corner?: ReactNode;
  onLabelPress?: () => void;
}

/** The label above an input and the error below it. */
export function FieldFrame({ label, hint, error, focusRequest, corner, onLabelPress, children }: Props) {
  const frameRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const { message, help } = error ?? {};

  useScreenReaderAnnouncement(message && [`${label}: ${message}`, help].filter(Boolean).join(". "));
  useEffect(() => {
    if (focusRequest && frameRef.current) scrollIntoView?.(frameRef.current);
  }, [focusRequest, scrollIntoView]);

  const problem = message && (
    <VStack role="alert">
      <Txt as="label" color={palette.danger}>
        {message}
      </Txt>
      {help && <Txt as="detail">{help}</Txt>}
    </VStack>
  );
  const below = problem ?? (hint && <Txt as="fine">{hint}</Txt>);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <Txt as="detail" aria-hidden suppressHighlighting onPress={onLabelPress}>
        {label}
      </Txt>
      {children}
      {below || corner ? (
        <HStack align="flex-start">
          <VStack fill>{below}</VStack>
          {corner}
        </HStack>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    borderRadius: corners.input,
    paddingHorizontal: space.m,
  },
  text: { fontFamily: textStyles.body.fontFamily, fontSize: textStyles.body.fontSize, color: palette.ink },
  invalid: { borderColor: palette.danger },
});

const styles = StyleSheet.create({ frame: { gap: space.xs } });
