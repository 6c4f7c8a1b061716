import type { Action, AnyRecord } from "../../domain/model";
import { describeStatus } from "../../domain/words/standing";
import { canPerformAction } from "../../domain/workflow";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";

/** The message for a sheet whose record has changed so that `action` is no longer allowed; otherwise undefined. */
export function useUnavailableReason(record: AnyRecord, action: Action): string | undefined {
  const viewer = useViewer();
  const now = useNow();
  if (canPerformAction(viewer, action, record, now)) return undefined;
  return `You can no longer take this step. ${describeStatus(record, viewer, now)}`;
}
