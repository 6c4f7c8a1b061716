import { getCountedRequestLookups } from "../../domain/lookups/reports";
import { formatRange } from "../../domain/reports/periods";
import type { CountFilters } from "../../domain/schemas/reports";
import { joinWithDots } from "../../domain/text";
import { statusLabels } from "../../domain/words/labels";
import { useList } from "../../lib/reading/hooks";
import { useDepartment } from "../../lib/reading/masterData";
import { useViewer } from "../../lib/session/viewer";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Txt } from "../kit/Txt";
import { RecordRow } from "../lists/RecordRow";

/** The requests behind a report's count of one status, or without a status, behind its count of approvals. */
export function CountedRequestsScreen({ filters }: { filters: CountFilters }) {
  const list = useList(getCountedRequestLookups(useViewer(), filters));
  const department = useDepartment(filters.departmentId).data;
  const { status } = filters;
  const dates = `${status ? "Created" : "Approved"}: ${formatRange(filters)}`;

  return (
    <Page title={status ? statusLabels[status] : "Approvals"}>
      <PagedList
        list={list}
        what="these requests"
        header={<Txt as="detail">{joinWithDots(department?.name, dates)}</Txt>}
        row={(request) => <RecordRow record={request} context={status ? "one-status" : "approved"} />}
        empty={<EmptyState icon="shopping-bag" message="No requests in these dates" />}
      />
    </Page>
  );
}
