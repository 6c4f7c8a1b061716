import type { AnyRecord } from "../../domain/model";
import { useDecisionFacts } from "../../lib/reading/useDecisionFacts";
import { useTimeline } from "../../lib/reading/useTimeline";
import { useDepartmentMonth } from "../../lib/reports/useDepartmentMonth";

/** Keeps the queries of the decision screen for `record` loaded and current, so that it opens with no round trip. */
export function RecordPreloader({ record }: { record: AnyRecord }) {
  useTimeline(record);
  useDecisionFacts(record);
  useDepartmentMonth(record.departmentId);
  return null;
}
