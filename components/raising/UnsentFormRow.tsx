import { router } from "expo-router";
import { recordCollections } from "../../domain/stored";
import { statusLabels } from "../../domain/words/labels";
import { formatRecordReference } from "../../domain/words/reference";
import { canCreateRequest, canPerformAction } from "../../domain/workflow";
import { requestForm } from "../../lib/forms/requestForm";
import type { UnsentForm } from "../../lib/forms/useUnsentForms";
import { useOne } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { MenuRow } from "../kit/MenuRow";

/** Opens an unsent form, and says whether it can still be sent. */
export function UnsentFormRow({ form }: { form: UnsentForm }) {
  const viewer = useViewer();
  const now = useNow();
  const record = useOne(recordCollections[form.kind], form.id).data;
  const nfa = useOne("nfas", requestForm.typed.safeParse(form.values).data?.nfaId ?? null).data;

  function getDetail() {
    if (form.isSending) return "Sending…";
    if (form.isUnconfirmed) return "Not confirmed as sent. Open it to try again";
    if (record && !canPerformAction(viewer, "edit", record, now))
      return `${record.number} is now “${statusLabels[record.status]}”. Reuse or discard what you typed`;
    if (nfa && !canCreateRequest(viewer, nfa))
      return `${nfa.number} is now “${statusLabels[nfa.status]}”, so this cannot be sent`;
    return "Unsent, on this phone. Carry on";
  }

  return (
    <MenuRow
      icon="edit-2"
      tone={record?.status === "sent_back" ? "returned" : undefined}
      title={form.title}
      detail={getDetail()}
      footnote={record ? formatRecordReference(record) : undefined}
      onPress={() => router.navigate(form.path)}
    />
  );
}
