import { createContext, useCallback, useRef, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../lib/tokens";
import { surfaces } from "./layout";
import { PullToRefresh } from "./PullToRefresh";

/** Scrolls a view inside the nearest `Scroller` into sight. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

type Props = PropsWithChildren<{ refreshable?: boolean; style?: StyleProp<ViewStyle> }>;

/** The scrolling column of a screen or a panel. */
export function Scroller({ refreshable, style, children }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { bottom } = useSafeAreaInsets();

  const scrollIntoView = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y: Math.max(0, y - space.s) }));
  }, []);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      refreshControl={refreshable ? <PullToRefresh /> : undefined}
    >
      <View
        ref={content}
        collapsable={false}
        style={[surfaces.column, styles.content, { paddingBottom: bottom + space.xl }, style]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.m, paddingTop: space.s },
});
