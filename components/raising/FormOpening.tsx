import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { hasAnyRole } from "../../domain/access";
import type { Kind, RecordByKind } from "../../domain/model";
import { isId } from "../../domain/schemas/text";
import { isRecordRequester } from "../../domain/workflow";
import { useAttemptManager } from "../../lib/commands/AttemptsProvider";
import type { FormRules } from "../../lib/forms/formRules";
import { loadFormStart, type FormSource, type FormStart } from "../../lib/forms/formStart";
import { listUnsentForms } from "../../lib/forms/useUnsentForms";
import { paths } from "../../lib/paths";
import { useRecord } from "../../lib/reading/useRecord";
import { useViewer } from "../../lib/session/viewer";
import { useFromStorage } from "../../lib/storage/useFromStorage";
import { NotLoaded } from "../kit/Loaded";
import { Page } from "../kit/Page";
import { RoleGate, UnavailableRecord } from "../shell/Unavailable";

/** A form edits a record, copies one, or with neither starts blank. */
export interface Origin {
  editId?: string;
  copyId?: string;
}

interface Props<K extends Kind, Values, Fields> {
  rules: FormRules<K, Values, Fields>;
  children: (start: FormStart<Values>) => ReactNode;
}

function FormLoader<K extends Kind, V, F>({ rules, source, children }: Props<K, V, F> & { source: FormSource<V> }) {
  const viewer = useViewer();
  const manager = useAttemptManager();
  const { unsent } = useLocalSearchParams<{ unsent?: string }>();
  const unsentId = isId(unsent) ? unsent : undefined;
  const start = useFromStorage(() =>
    loadFormStart(rules, { ...source, unsentId }, listUnsentForms(manager), viewer.id),
  );
  return start && children(start);
}

/** Gathers what a form starts from, the stored record and any unsent typing, before the form is drawn. */
export function FormOpening<K extends Kind, V, F>(
  props: Props<K, V, F> & Origin & { title: string; blank: FormSource<V> },
) {
  const { rules, editId, copyId, title, blank } = props;
  const viewer = useViewer();
  const originalId = editId ?? copyId ?? null;
  const original = useRecord(rules.kind, originalId);

  if (originalId !== null && !(original.data && isRecordRequester(viewer, original.data))) {
    return (
      <Page title={title}>
        {original.data === undefined ? <NotLoaded query={original} what="this record" /> : <UnavailableRecord />}
      </Page>
    );
  }

  const getSource = (record: RecordByKind<K>): FormSource<V> => ({
    values: copyId && rules.getCopyValues ? rules.getCopyValues(record) : rules.getValues(record),
    ...(editId ? { path: paths.edit(record), stored: record } : { path: paths.copy(record), isCopy: true }),
  });
  const source = original.data ? getSource(original.data) : blank;

  return (
    <RoleGate admits={(person) => hasAnyRole(person, "requester")}>
      <FormLoader key={source.path} {...props} source={source} />
    </RoleGate>
  );
}
