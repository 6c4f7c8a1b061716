import type { CommandTarget, Intent } from "../../lib/commands/intent";
import { useIsCommandPending, useSendCommand } from "../../lib/commands/useSendCommand";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

interface Props extends Omit<ActionButtonProps, "onPress"> {
  target: CommandTarget;
  intent: Intent;
  success: string;
}

/** Sends a command without a confirmation, at the `target.version` that is on screen. */
export function CommandButton({ target, intent, success, ...buttonProps }: Props) {
  const request = { target, intent, success, subject: target.number };
  const sendCommand = useSendCommand();
  const isPending = useIsCommandPending(request);
  return <ActionButton {...buttonProps} online loading={isPending} onPress={() => sendCommand(request)} />;
}
