import { setStringAsync } from "expo-clipboard";
import type { PropsWithChildren } from "react";
import { announce } from "../../lib/announce";
import { Icon } from "./Icon";
import { HStack } from "./layout";
import { Tappable } from "./Tappable";

interface Props extends PropsWithChildren {
  text: string;
  /** What `text` is, as it fits after "Copy". */
  label: string;
}

/** A copy icon. `children` are shown before it, as part of the same target. */
export function CopyButton({ text, label, children }: Props) {
  async function copyText() {
    if (await setStringAsync(text)) announce("Copied");
    else announce(`Could not copy ${label}`, "error");
  }

  return (
    <Tappable aria-label={`Copy ${label}`} onPress={() => void copyText()} style={{ maxWidth: "100%" }}>
      <HStack gap="xs" style={{ justifyContent: "center" }}>
        {children}
        <Icon name="copy" size={children ? 13 : 16} />
      </HStack>
    </Tappable>
  );
}
