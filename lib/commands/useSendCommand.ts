import { useSyncExternalStore } from "react";
import { useAttemptManager } from "./AttemptsProvider";
import type { CommandRequest } from "./intent";

const getCommandKey = ({ target, intent }: CommandRequest) => `command/${target.id}/${intent.name}`;

/** Sends a command that has no input, and announces its outcome. The function still works after an unmount. */
export function useSendCommand() {
  const manager = useAttemptManager();
  return (request: CommandRequest) => void manager.send(getCommandKey(request), request);
}

export function useIsCommandPending(request: CommandRequest): boolean {
  const manager = useAttemptManager();
  return useSyncExternalStore(manager.subscribe, () => manager.getAttempt(getCommandKey(request)).pendingCall !== null);
}
