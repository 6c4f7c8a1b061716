import { useEffect, useId, useImperativeHandle, useRef, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFooterPadding } from "../../lib/device/useFooterPadding";
import { requiredContext } from "../../lib/requiredContext";
import { palette, sizes, space } from "../../lib/tokens";
import { useDoubleTapGuard } from "../../lib/useDoubleTapGuard";
import { IconButton } from "./IconButton";
import { HStack, VStack } from "./layout";
import { OfflineBanner } from "./OfflineBanner";
import { Scroller } from "./Scroller";
import { Txt } from "./Txt";

type Props = PropsWithChildren<{ title: string; onClose: () => void; footer?: ReactNode }>;

interface Host {
  titleId: string;
  /** Holds the `onClose` of the sheet on show, for the system's Back button. */
  closeRef: Ref<() => void>;
}

const [HostContext, useHost] = requiredContext<Host>("SheetHost");

/**
 * One Modal for a sequence of bottom sheets. On iOS, replacing a Modal with another one can leave an invisible layer
 * that blocks every touch.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const titleId = useId();
  const closeRef = useRef<() => void>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-labelledby={titleId}
      onRequestClose={() => closeRef.current?.()}
    >
      <HostContext value={{ titleId, closeRef }}>{children}</HostContext>
    </Modal>
  );
}

/** A sheet over the foot of the screen. It has no Modal of its own, so whoever opens it provides a `SheetHost`. */
export function BottomSheet({ title, onClose, footer, children }: Props) {
  const { titleId, closeRef } = useHost();
  const insets = useSafeAreaInsets();
  const footerPadding = useFooterPadding();
  const ignoresBackdropTaps = useDoubleTapGuard();
  useImperativeHandle(closeRef, () => onClose);

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, so that keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={ignoresBackdropTaps ? undefined : onClose}
        style={StyleSheet.absoluteFill}
      />
      <View onAccessibilityEscape={onClose} style={[styles.panel, { paddingBottom: footerPadding }]}>
        <HStack style={styles.heading}>
          <Txt id={titleId} as="heading" role="heading" aria-level={2} fill>
            {title}
          </Txt>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </HStack>
        <OfflineBanner />
        <Scroller style={styles.content}>{children}</Scroller>
        <VStack gap="s" style={styles.footer}>
          {footer}
        </VStack>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.column,
    backgroundColor: palette.card,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
  },
  heading: { paddingLeft: space.l, paddingRight: space.xs, paddingTop: space.m, paddingBottom: space.xs },
  content: { paddingBottom: space.s },
  footer: { paddingHorizontal: space.l, paddingTop: space.s },
});
