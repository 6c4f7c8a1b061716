import { router } from "expo-router";
import type { ViewName } from "../../domain/lookups/records";
import type { AnyRecord } from "../../domain/model";
import { useUnsentForms } from "../../lib/forms/useUnsentForms";
import { paths } from "../../lib/paths";
import { useCount, useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import type { Tone } from "../../lib/tokens";
import { Caption, RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { viewDefinitions } from "../lists/viewDefinitions";
import { UnsentFormRow } from "../raising/UnsentFormRow";

const SHOWN = 3;

interface Prompt {
  tone: Tone;
  ask: string;
  path: (record: AnyRecord) => string;
}

/** A row for each of the view's first records, except those that lead to `unsentPaths`, and one for the rest. */
function usePrompts(view: ViewName, unsentPaths: string[], { tone, ask, path }: Prompt) {
  const list = useList(useView(view), SHOWN);
  const { icon, title } = viewDefinitions[view];
  const records = (list.data ?? []).filter((record) => !unsentPaths.includes(path(record)));
  const rows = records.map((record) => (
    <MenuRow
      key={`${view} ${record.id}`}
      {...{ icon, tone }}
      title={record.title}
      detail={ask}
      onPress={() => router.navigate(path(record))}
    />
  ));
  const rest = (
    <MenuRow
      key={view}
      icon="more-horizontal"
      tone={tone}
      title={title}
      detail="See all"
      onPress={() => router.navigate(paths.view(view))}
    />
  );
  return list.hasNextPage ? [...rows, rest] : rows;
}

/** What waits for the requester's own hand. */
export function NextSteps() {
  const unsent = useUnsentForms();
  const unsentPaths = unsent.map(({ path }) => path);
  const isNewcomer = useCount(useView("my-nfas")).data === 0 && unsent.length === 0;

  const rows = [
    ...usePrompts("sent-back", unsentPaths, {
      tone: "returned",
      ask: "Sent back. Correct and resubmit it",
      path: paths.record,
    }),
    ...usePrompts("to-confirm", unsentPaths, {
      tone: "moving",
      ask: "Delivered. Confirm that you have it",
      path: paths.record,
    }),
    ...unsent.map((form) => <UnsentFormRow key={form.path} form={form} />),
    ...usePrompts("drafts", unsentPaths, { tone: "quiet", ask: "Draft. Finish and submit it", path: paths.edit }),
    ...usePrompts("unused-nfas", unsentPaths, {
      tone: "good",
      ask: "Approved. Create its purchase request",
      path: ({ id }) => paths.newRequest(id),
    }),
  ];

  if (rows.length === 0 && !isNewcomer) return null;
  return (
    <>
      <Caption>Next for you</Caption>
      <RowsCard>
        {rows}
        {isNewcomer && (
          <MenuRow
            icon="plus"
            tone="good"
            title="Raise your first NFA"
            detail="Every purchase starts with a Need for Approval"
            onPress={() => router.navigate(paths.newNfa())}
          />
        )}
      </RowsCard>
    </>
  );
}
