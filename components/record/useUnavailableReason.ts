import type { AnyRecord } from "../../domain/model";
import { standingOf } from "../../domain/words/standing";
import { may, type Action } from "../../domain/workflow";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";

/** The message for a sheet whose record has changed so that `action` is no longer allowed; otherwise undefined. */
export function useUnavailableReason(record: AnyRecord, action: Action): string | undefined {
  const viewer = useViewer();
  const now = useNow();
  if (may(viewer, action, record, now)) return undefined;
  return `You can no longer take this step. ${standingOf(record, viewer.id, now)}`;
}
