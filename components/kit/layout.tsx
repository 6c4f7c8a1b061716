import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { corners, palette, sizes, space } from "../../lib/tokens";
import { Txt } from "./Txt";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  fill?: boolean;
}

export function VStack({ gap, fill, style, ...props }: StackProps) {
  return <View {...props} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

interface HStackProps extends StackProps {
  align?: ViewStyle["alignItems"];
  /** Lets what does not fit drop to a new line. */
  wrap?: boolean;
  /** Pushes the first and the last child to the two ends. */
  spaceBetween?: boolean;
}

export function HStack({ gap = "s", align = "center", wrap, spaceBetween, style, ...props }: HStackProps) {
  const own = [styles.across, { alignItems: align }, wrap && styles.wrap, spaceBetween && styles.spaceBetween];
  return <VStack {...props} gap={gap} style={[own, style]} />;
}

export function Card({ style, ...props }: StackProps) {
  return <VStack {...props} style={[surfaces.card, styles.padded, style]} />;
}

export function Divider() {
  return <View style={styles.rule} />;
}

/** A card of rows with a line between each two. */
export function RowsCard({ children }: PropsWithChildren) {
  return (
    <View style={[surfaces.card, styles.rows]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Caption({ children }: { children: string }) {
  return (
    <Txt as="badge" role="heading" aria-level={2} color={palette.hint} style={styles.caption}>
      {children}
    </Txt>
  );
}

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.edge,
    borderWidth: 1,
    borderRadius: corners.card,
    boxShadow: "0 3px 10px rgba(28, 25, 23, 0.04)",
  },
  /** In a wrapping row: yields up to half of it to an amount, and sends a longer one to the next line. */
  besideAmount: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
  /** One centred column, however wide the window. */
  column: { width: "100%", maxWidth: sizes.column, alignSelf: "center", paddingHorizontal: space.l },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spaceBetween: { justifyContent: "space-between", rowGap: 0 },
  padded: { padding: space.l },
  rows: { paddingHorizontal: space.l, paddingVertical: space.xs },
  rule: { height: 1, backgroundColor: palette.edge },
  caption: { textTransform: "uppercase", letterSpacing: 1, marginTop: space.s },
});
