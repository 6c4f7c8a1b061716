import { setStringAsync } from "expo-clipboard";
import { announce } from "../../lib/announce";
import { IconButton } from "./IconButton";

interface Props {
  text: string;
  /** What `text` is, as it fits after "Copy". */
  label: string;
}

export function CopyButton({ text, label }: Props) {
  async function copyText() {
    if (await setStringAsync(text)) announce("Copied");
    else announce(`Could not copy ${label}`, "error");
  }

  return <IconButton icon="copy" size={16} label={`Copy ${label}`} onPress={() => void copyText()} />;
}
