import { useState } from "react";
import { holds } from "../../domain/access";
import { formatDay } from "../../domain/days";
import { recordList } from "../../domain/lookups/records";
import type { Kind } from "../../domain/model";
import { dotted } from "../../domain/text";
import { statusLabels } from "../../domain/words/labels";
import { useListFilters } from "../../lib/listFilters";
import { useList, useOne } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { ActionButton } from "../kit/ActionButton";
import { Blank } from "../kit/Blank";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { Across } from "../kit/layout";
import { TabPage } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Txt } from "../kit/Txt";
import { FiltersPanel } from "./FiltersPanel";
import { RecordRow } from "./RecordRow";

const faces = {
  nfa: {
    title: "NFAs",
    what: "the NFAs",
    glyph: "file-text",
    fills: "Every purchase starts with a Need for Approval.",
  },
  pr: {
    title: "Requests",
    what: "the requests",
    glyph: "shopping-bag",
    fills: "A purchase request is raised on an approved NFA.",
  },
} as const;

export function RecordListScreen({ kind }: { kind: Kind }) {
  const viewer = useViewer();
  const [filters, setFilters] = useListFilters(kind);
  const [filtering, setFiltering] = useState(false);
  const list = useList(recordList(kind, viewer, filters));
  const department = useOne("departments", filters.departmentId ?? null).data;

  const { title, what, glyph, fills } = faces[kind];
  const { status, departmentId, from, to, mine } = filters;
  const active = [
    status && statusLabels[status],
    departmentId && (department?.name ?? "One department"),
    from && `From ${formatDay(from)}`,
    to && `To ${formatDay(to)}`,
  ].filter(Boolean);

  const header = (
    <>
      {holds(viewer, "requester") && viewer.roles.length > 1 && (
        <ChipGroup label="Whose records">
          <ChoiceChip label="All" chosen={!mine} onPress={() => setFilters({ ...filters, mine: false })} />
          <ChoiceChip
            label="Raised by me"
            chosen={Boolean(mine)}
            onPress={() => setFilters({ ...filters, mine: true })}
          />
        </ChipGroup>
      )}
      {active.length > 0 && (
        <Across>
          <Txt as="detail" fill>
            {dotted(...active)}
          </Txt>
          <ActionButton small look="link" label="Clear filters" onPress={() => setFilters({ mine })} />
        </Across>
      )}
    </>
  );

  const label = active.length > 0 ? `Filter (${active.length})` : "Filter";
  return (
    <TabPage
      title={title}
      trailing={<ActionButton small glyph="sliders" label={label} onPress={() => setFiltering(true)} />}
    >
      <PagedList
        list={list}
        what={what}
        header={header}
        row={(record) => <RecordRow record={record} />}
        empty={
          active.length > 0 ? (
            <Blank glyph="sliders" message="Nothing matches" help="Change or clear the filters." />
          ) : (
            <Blank glyph={glyph} message="Nothing here yet" help={fills} />
          )
        }
      />
      {filtering && (
        <FiltersPanel kind={kind} filters={filters} onApply={setFilters} onClose={() => setFiltering(false)} />
      )}
    </TabPage>
  );
}
