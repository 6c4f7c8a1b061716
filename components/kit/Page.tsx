import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFooterPadding } from "../../lib/device/useFooterPadding";
import { goBack } from "../../lib/paths";
import { HEADER_MAX_FONT_SCALE, palette, space } from "../../lib/tokens";
import { IconButton } from "./IconButton";
import { HStack, VStack, surfaces } from "./layout";
import { OfflineBanner } from "./OfflineBanner";
import { useToastClearance } from "./Toasts";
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
  const handleFooterLayout = useToastClearance();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner stalled={stalled} />
      <VStack fill>{children}</VStack>
      {footer ? (
        <View onLayout={handleFooterLayout} style={[styles.footer, { paddingBottom: footerPadding }]}>
          <VStack gap="s" style={surfaces.column}>
            {footer}
          </VStack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

type Props = Omit<FrameProps, "header"> & { title: string; trailing?: ReactNode };

/** A screen pushed above the tabs. */
export function Page({ title, trailing, ...frame }: Props) {
  const header = (
    <HStack style={[surfaces.column, styles.bar]}>
      <HStack style={styles.side}>
        <IconButton icon="chevron-left" size={24} label="Back" onPress={goBack} />
      </HStack>
      <Txt as="lead" role="heading" aria-level={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} centred fill>
        {title}
      </Txt>
      <HStack style={[styles.side, styles.end]}>{trailing}</HStack>
    </HStack>
  );
  return <PageFrame header={header} {...frame} />;
}

/** The longest title that fits beside two buttons on a 360-point screen in the "title" text style. */
const MAX_LARGE_TITLE_LENGTH = 15;

/** One of the tabs. */
export function TabPage({ title, above, trailing, ...frame }: Props & { above?: string }) {
  const header = (
    <HStack style={[surfaces.column, styles.masthead]}>
      <VStack fill>
        {above ? (
          <Txt as="detail" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} numberOfLines={1}>
            {above}
          </Txt>
        ) : null}
        <Txt
          as={title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </Txt>
      </VStack>
      {trailing}
    </HStack>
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
