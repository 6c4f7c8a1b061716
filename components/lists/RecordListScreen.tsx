import { useState } from "react";
import { hasAnyRole } from "../../domain/access";
import { formatDay } from "../../domain/days";
import { getRecordListLookups } from "../../domain/lookups/records";
import type { Kind } from "../../domain/model";
import { joinWithDots } from "../../domain/text";
import { statusLabels } from "../../domain/words/labels";
import { useListFilters } from "../../lib/listFilters";
import { useList } from "../../lib/reading/hooks";
import { useDepartment } from "../../lib/reading/masterData";
import { useViewer } from "../../lib/session/viewer";
import { ActionButton } from "../kit/ActionButton";
import { SheetHost } from "../kit/BottomSheet";
import { EmptyState } from "../kit/EmptyState";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { HStack } from "../kit/layout";
import { TabPage } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Txt } from "../kit/Txt";
import { ListFiltersSheet } from "./ListFiltersSheet";
import { RecordRow } from "./RecordRow";

const listTexts = {
  nfa: {
    title: "NFAs",
    what: "the NFAs",
    icon: "file-text",
    emptyHelp: "Every purchase starts with a Need for Approval.",
  },
  pr: {
    title: "Requests",
    what: "the requests",
    icon: "shopping-bag",
    emptyHelp: "A purchase request is raised on an approved NFA.",
  },
} as const;

export function RecordListScreen({ kind }: { kind: Kind }) {
  const viewer = useViewer();
  const [filters, setFilters] = useListFilters(kind);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const list = useList(getRecordListLookups(kind, viewer, filters));
  const department = useDepartment(filters.departmentId ?? null).data;

  const { title, what, icon, emptyHelp } = listTexts[kind];
  const { status, departmentId, from, to, mine } = filters;
  const filterLabels = [
    status && statusLabels[status],
    departmentId && (department?.name ?? "One department"),
    from && `From ${formatDay(from)}`,
    to && `To ${formatDay(to)}`,
  ].filter(Boolean);

  const header = (
    <>
      {hasAnyRole(viewer, "requester") && viewer.roles.length > 1 && (
        <ChipGroup label="Whose records">
          <ChoiceChip label="All" selected={!mine} onPress={() => setFilters({ ...filters, mine: false })} />
          <ChoiceChip
            label="Raised by me"
            selected={Boolean(mine)}
            onPress={() => setFilters({ ...filters, mine: true })}
          />
        </ChipGroup>
      )}
      {filterLabels.length > 0 && (
        <HStack>
          <Txt as="detail" fill>
            {joinWithDots(...filterLabels)}
          </Txt>
          <ActionButton small variant="link" label="Clear filters" onPress={() => setFilters({ mine })} />
        </HStack>
      )}
    </>
  );

  const label = filterLabels.length > 0 ? `Filter (${filterLabels.length})` : "Filter";
  return (
    <TabPage
      title={title}
      trailing={<ActionButton small icon="sliders" label={label} onPress={() => setIsFilterOpen(true)} />}
    >
      <PagedList
        list={list}
        what={what}
        header={header}
        row={(record) => <RecordRow record={record} />}
        empty={
          filterLabels.length > 0 ? (
            <EmptyState icon="sliders" message="Nothing matches" help="Change or clear the filters." />
          ) : (
            <EmptyState icon={icon} message="Nothing here yet" help={emptyHelp} />
          )
        }
      />
      {isFilterOpen && (
        <SheetHost>
          <ListFiltersSheet kind={kind} filters={filters} onApply={setFilters} onClose={() => setIsFilterOpen(false)} />
        </SheetHost>
      )}
    </TabPage>
  );
}
