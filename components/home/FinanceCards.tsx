import { router } from "expo-router";
import type { ViewName } from "../../domain/lookups/records";
import { formatRupees } from "../../domain/money";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount, type QueryResult } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { useUnorderedPaise } from "../../lib/reports/useUnorderedPaise";
import { RowsCard } from "../kit/layout";
import { viewDefinitions } from "../lists/viewDefinitions";
import { FigureRow } from "../reports/FigureRow";
import { CountCards, describeMissingFigure } from "./CountCards";
import { SpendCard } from "./SpendCard";

interface Props {
  view: ViewName;
  query: QueryResult<number>;
  formatValue: (value: number) => string;
}

function ViewFigureRow({ view, query, formatValue }: Props) {
  return (
    <FigureRow
      label={viewDefinitions[view].title}
      value={query.data === undefined ? describeMissingFigure(query) : formatValue(query.data)}
      isPlaceholder={query.data === undefined}
      onPress={() => router.navigate(paths.view(view))}
    />
  );
}

export function FinanceCards() {
  const unorderedPaise = useUnorderedPaise();
  const uninvoicedCount = useCount(useView("uninvoiced"));
  return (
    <>
      <SpendCard />
      <CountCards views={["all-open", "closed-this-month"]} />
      <RowsCard>
        <ViewFigureRow view="unordered" query={unorderedPaise} formatValue={formatRupees} />
        <ViewFigureRow view="uninvoiced" query={uninvoicedCount} formatValue={groupDigits} />
      </RowsCard>
    </>
  );
}
