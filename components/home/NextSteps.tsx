import { router } from "expo-router";
import type { ViewName } from "../../domain/lookups/records";
import type { AnyRecord } from "../../domain/model";
import { formatRecordReference } from "../../domain/words/reference";
import { useUnsentForms, type UnsentForm } from "../../lib/forms/useUnsentForms";
import { paths } from "../../lib/paths";
import { useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import type { Tone } from "../../lib/tokens";
import { Caption, RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { viewDefinitions } from "../lists/viewDefinitions";
import { UnsentFormRow } from "../raising/UnsentFormRow";
import { RecentRecords } from "./RecentRecords";

const PROMPTS_PER_VIEW = 3;

interface Prompt {
  tone: Tone;
  message: string;
  getPath: (record: AnyRecord) => string;
}

/** A row for each of the view's first records, except those that have an unsent form's row, and one for the rest. */
function usePrompts(view: ViewName, unsentForms: UnsentForm[], { tone, message, getPath }: Prompt) {
  const { data: records = [], hasNextPage } = useList(useView(view), PROMPTS_PER_VIEW);
  const { icon, title } = viewDefinitions[view];
  const rows = records
    .filter((record) => !unsentForms.some(({ id, originPath }) => id === record.id || originPath === getPath(record)))
    .map((record) => (
      <MenuRow
        key={`${view} ${record.id}`}
        {...{ icon, tone }}
        title={record.title}
        detail={message}
        footnote={formatRecordReference(record)}
        onPress={() => router.navigate(getPath(record))}
      />
    ));
  const seeAllRow = (
    <MenuRow
      key={view}
      icon="more-horizontal"
      tone={tone}
      title={title}
      detail="See all"
      onPress={() => router.navigate(paths.view(view))}
    />
  );
  return { records, rows: hasNextPage ? [...rows, seeAllRow] : rows };
}

/** What the requester has to act on, and below it their other recent records. */
export function NextSteps() {
  const unsentForms = useUnsentForms();
  const sentBack = usePrompts("sent-back", unsentForms, {
    tone: "returned",
    message: "Sent back. Correct and resubmit it",
    getPath: paths.record,
  });
  const delivered = usePrompts("to-confirm", unsentForms, {
    tone: "moving",
    message: "Delivered. Confirm that you have it",
    getPath: paths.record,
  });
  const drafts = usePrompts("drafts", unsentForms, {
    tone: "quiet",
    message: "Draft. Finish and submit it",
    getPath: paths.edit,
  });
  const unusedNfas = usePrompts("unused-nfas", unsentForms, {
    tone: "good",
    message: "Approved. Create its purchase request",
    getPath: ({ id }) => paths.newRequest(id),
  });

  const unsentRows = unsentForms.map((form) => <UnsentFormRow key={form.path} form={form} />);
  const rows = [...sentBack.rows, ...delivered.rows, ...unsentRows, ...drafts.rows, ...unusedNfas.rows];
  const promptedRecords = [sentBack, delivered, drafts, unusedNfas].flatMap(({ records }) => records);

  return (
    <>
      {rows.length > 0 && (
        <>
          <Caption>Next for you</Caption>
          <RowsCard>{rows}</RowsCard>
        </>
      )}
      <RecentRecords omittedIds={promptedRecords.map(({ id }) => id)} />
    </>
  );
}
