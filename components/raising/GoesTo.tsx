import { formatNearDay } from "../../domain/days";
import { refusals } from "../../domain/refusals";
import { useApprovalRoute } from "../../lib/reading/useApprovalRoute";
import { useViewer } from "../../lib/session/viewer";
import { palette } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Txt } from "../kit/Txt";

/** Who would get the viewer's record in this department, if it were submitted now. */
export function GoesTo({ departmentId }: { departmentId: string | null }) {
  const now = useNow();
  const route = useApprovalRoute(departmentId, useViewer().id).data;
  if (route === undefined) return <Txt as="detail">Goes to the head of department</Txt>;
  if (route === null) {
    return (
      <Txt as="label" color={palette.danger}>
        {refusals["no-approver"].message}
      </Txt>
    );
  }

  const { approver, standsInFor } = route;
  const until = (standsInFor ?? approver).awayUntil;
  const absence =
    until && `${standsInFor ? ` while ${standsInFor.name}` : ", who"} is away through ${formatNearDay(until, now)}`;
  return (
    <Txt as="detail">
      Goes to {approver.name}
      {absence}
    </Txt>
  );
}
