import { router } from "expo-router";
import { formatNearDay } from "../../domain/days";
import { formatRupees } from "../../domain/money";
import { rowTypeLabels } from "../../domain/reports/columns";
import type { RegisterRow } from "../../domain/reports/model";
import { formatRange } from "../../domain/reports/periods";
import type { SpendFilters } from "../../domain/schemas/reports";
import { joinWithDots } from "../../domain/text";
import { formatCostCentre } from "../../domain/words/labels";
import { paths } from "../../lib/paths";
import { useCostCentre, useDepartment } from "../../lib/reading/masterData";
import { useSpendRows } from "../../lib/reports/useSpendRows";
import { space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Badge } from "../kit/Badge";
import { EmptyState } from "../kit/EmptyState";
import { HeadlineAmount } from "../kit/HeadlineAmount";
import { HStack, surfaces, VStack } from "../kit/layout";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { LoadedTime } from "./LoadedTime";

function SpendListRow({ row }: { row: RegisterRow }) {
  const now = useNow();
  return (
    <Tappable
      testID="spend-row"
      onPress={() => router.navigate(paths.record({ kind: "pr", id: row.id }))}
      style={{ paddingVertical: space.m, gap: 2 }}
    >
      <HStack wrap spaceBetween align="flex-start">
        <Txt as="strong" numberOfLines={3} style={surfaces.besideAmount}>
          {row.title}
        </Txt>
        <Txt as="amount">{formatRupees(row.actualAmountPaise)}</Txt>
      </HStack>
      <HStack wrap spaceBetween align="flex-start">
        <Txt as="detail" style={surfaces.besideAmount}>
          {row.marketplaceOrderId}
        </Txt>
        {row.type !== "order" && <Badge label={rowTypeLabels[row.type]} />}
      </HStack>
      <HStack wrap spaceBetween>
        <Txt as="fine" numberOfLines={1} style={surfaces.besideAmount}>
          {joinWithDots(row.number, row.requesterName)}
        </Txt>
        <Txt as="fine">
          {row.type === "refund" ? "Refunded" : "Ordered"} {formatNearDay(row.spendDate, now)}
        </Txt>
      </HStack>
    </Tappable>
  );
}

/** The orders and refunds that add up to one amount of Home or Reports. */
export function SpendScreen({ filters }: { filters: SpendFilters }) {
  const { list, totalPaise } = useSpendRows(filters);
  const department = useDepartment(filters.departmentId).data;
  const costCentre = useCostCentre(filters.costCentreId).data;

  const header = (
    <VStack testID="spend-total">
      <Txt as="detail">
        {joinWithDots(department?.name, costCentre && formatCostCentre(costCentre), formatRange(filters))}
      </Txt>
      {totalPaise !== null && <HeadlineAmount paise={totalPaise} />}
      <LoadedTime query={list} />
    </VStack>
  );
  return (
    <Page title="Spend">
      <PagedList
        list={list}
        what="these orders"
        header={header}
        row={({ row }) => <SpendListRow row={row} />}
        empty={<EmptyState icon="shopping-bag" message="No orders in these dates" />}
      />
    </Page>
  );
}
