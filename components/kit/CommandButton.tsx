import type { Receipt } from "../../domain/schemas/commands";
import { announce } from "../../lib/announce";
import { useCommand, type Intent } from "../../lib/commands/useCommand";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

interface Props extends Omit<ActionButtonProps, "onPress"> {
  target: Receipt;
  intent: Intent;
  success: string;
}

function VersionedCommandButton({ target, intent, success, ...buttonProps }: Props) {
  const { send, sending } = useCommand(target, { onFailure: ({ message }) => announce(message, "error") });

  async function sendCommand() {
    if (await send(intent)) announce(success);
  }

  return <ActionButton {...buttonProps} online loading={sending !== null} onPress={() => void sendCommand()} />;
}

/** Sends a command without a confirmation. The key makes it use the `target.version` that is on screen. */
export function CommandButton(props: Props) {
  return <VersionedCommandButton key={props.target.version} {...props} />;
}
