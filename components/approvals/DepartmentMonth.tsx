import { getDay } from "../../domain/days";
import type { AnyRecord } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { formatMonth, getMonth } from "../../domain/reports/periods";
import { useDepartmentMonth } from "../../lib/reports/useDepartmentMonth";
import { useNow } from "../../lib/useNow";
import { AmountPair } from "../kit/AmountPair";
import { Divider, VStack } from "../kit/layout";

/** The figures of the record's department. Renders nothing for a viewer who may not read them. */
export function DepartmentMonth({ record }: { record: AnyRecord }) {
  const query = useDepartmentMonth(record.departmentId);
  const monthName = formatMonth(getMonth(getDay(useNow())), "long");
  if (!query) return null;

  const { data, fetchStatus } = query;
  const placeholder = fetchStatus === "fetching" ? "…" : "Could not load";
  return (
    <VStack gap="s" testID="department-month">
      <Divider />
      <AmountPair
        left={{
          label: `${record.departmentName} spent in ${monthName}`,
          value: data ? formatRupees(data.spendPaise) : placeholder,
        }}
        right={{ label: "Approved, not yet ordered", value: data ? formatRupees(data.unorderedPaise) : placeholder }}
      />
    </VStack>
  );
}
