import { useEffect } from "react";
import type { Receipt } from "../../domain/schemas/commands";
import { announce } from "../../lib/announce";
import { useCommand, type Intent } from "../../lib/commands/useCommand";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

interface Props extends Omit<ActionButtonProps, "onPress"> {
  target: Receipt;
  intent: Intent;
  success: string;
}

function Sender({ target, intent, success, ...button }: Props) {
  const { send, sending, failure } = useCommand(target);
  const problem = failure?.message;
  useEffect(() => {
    if (problem) announce(problem, "error");
  }, [problem]);

  const press = () => void send(intent).then((receipt) => receipt && announce(success));
  return <ActionButton {...button} online busy={sending !== null} onPress={press} />;
}

/** A command that needs nothing typed and no second thought. It acts on the version that is on screen. */
export function CommandButton(props: Props) {
  return <Sender key={props.target.version} {...props} />;
}
