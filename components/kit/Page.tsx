import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFooterPadding } from "../../lib/device/useFooterPadding";
import { goBack } from "../../lib/paths";
import { palette, space } from "../../lib/tokens";
import { GlyphButton } from "./GlyphButton";
import { Across, Down, surfaces } from "./layout";
import { OfflineBanner } from "./OfflineBanner";
import { Txt } from "./Txt";

interface FrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays in reach below whatever scrolls, and above the keyboard. */
  footer?: ReactNode;
  stalled?: boolean;
}

/** Owns what every screen must get right: the insets, the keyboard and the offline banner. */
export function PageFrame({ header, footer, stalled, children }: FrameProps) {
  const insets = useSafeAreaInsets();
  const footerPadding = useFooterPadding();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner stalled={stalled} />
      <Down fill>{children}</Down>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>
          <Down gap="s" style={surfaces.column}>
            {footer}
          </Down>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

type Props = Omit<FrameProps, "header"> & { title: string; trailing?: ReactNode };

/** A screen pushed above the tabs. */
export function Page({ title, trailing, ...frame }: Props) {
  const header = (
    <Across style={[surfaces.column, styles.bar]}>
      <Across style={styles.side}>
        <GlyphButton glyph="chevron-left" size={24} label="Back" onPress={goBack} />
      </Across>
      <Txt as="lead" role="heading" aria-level={1} centred fill>
        {title}
      </Txt>
      <Across style={[styles.side, styles.end]}>{trailing}</Across>
    </Across>
  );
  return <PageFrame header={header} {...frame} />;
}

/** One of the tabs. */
export function TabPage({ title, above, trailing, ...frame }: Props & { above?: string }) {
  const header = (
    <Across style={[surfaces.column, styles.masthead]}>
      <Down fill>
        {above ? (
          <Txt as="detail" numberOfLines={1}>
            {above}
          </Txt>
        ) : null}
        <Txt as="title" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Txt>
      </Down>
      {trailing}
    </Across>
  );
  return <PageFrame header={header} {...frame} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { gap: 0, paddingHorizontal: space.xs, paddingVertical: space.xs },
  // Equal sides centre the title. A wider `trailing`, as with large text, takes its width from the title.
  side: { minWidth: 80 },
  end: { justifyContent: "flex-end" },
  masthead: { paddingTop: space.l, paddingBottom: space.s },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.edge, paddingTop: space.m },
});
