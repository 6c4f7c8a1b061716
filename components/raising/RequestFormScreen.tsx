import { allOf } from "../../domain/lookups/administered";
import type { Nfa } from "../../domain/model";
import { addPaise } from "../../domain/money";
import { refusals } from "../../domain/refusals";
import { dotted } from "../../domain/text";
import { fieldLabels, statusLabels } from "../../domain/words/labels";
import { mayRequestOn } from "../../domain/workflow";
import type { FormStart } from "../../lib/forms/formStart";
import { blankRequest, requestForm, typedLinePaise, type TypedRequest } from "../../lib/forms/requestForm";
import { useRecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useAll, useOne } from "../../lib/reading/hooks";
import { useRecord } from "../../lib/reading/useRecord";
import { useViewer } from "../../lib/session/viewer";
import { Blank } from "../kit/Blank";
import { Callout } from "../kit/Callout";
import { Glyph } from "../kit/Glyph";
import { Across, Card, Down } from "../kit/layout";
import { MasterEntry } from "../kit/MasterEntry";
import { Page } from "../kit/Page";
import { Txt } from "../kit/Txt";
import { FormOpening, type Origin } from "./FormOpening";
import { FormPage } from "./FormPage";
import { LineCards } from "./LineCards";

function FixedNfa({ nfa }: { nfa?: Nfa }) {
  return (
    <Card>
      <Across>
        <Down fill>
          <Txt as="strong">{nfa?.title ?? "Your approved NFA"}</Txt>
          <Txt as="detail">{dotted(nfa?.number, statusLabels.approved)}</Txt>
        </Down>
        <Glyph name="lock" size={16} />
      </Across>
    </Card>
  );
}

/** A request inherits its department and cost centre, so the requester cannot replace an inactive one in this form. */
function InactivePayerNotice({ nfa }: { nfa: Nfa }) {
  const department = useOne("departments", nfa.departmentId).data;
  const costCentre = useOne("costCentres", nfa.costCentreId).data;
  if (!department || !costCentre || (department.active && costCentre.active)) return null;
  return (
    <Callout
      role="alert"
      tone="bad"
      glyph="alert-circle"
      message={`${department.active ? nfa.costCentreName : nfa.departmentName} is no longer in use`}
      help="This request cannot be submitted. Raise the NFA again, or ask your administrator."
    />
  );
}

function RequestEntries({ title, start }: { title: string; start: FormStart<TypedRequest> }) {
  const viewer = useViewer();
  const nfa = useRecord("nfa", start.values.nfaId).data;
  const locations = useAll(allOf("deliveryLocations"));
  const { form, ...state } = useRecordForm(requestForm, start, () => (nfa ? `Request: ${nfa.title}` : title));

  if (nfa === null || (nfa && !mayRequestOn(viewer, nfa))) {
    return (
      <Page title={title}>
        <Blank glyph="lock" {...refusals["nfa-not-usable"]} />
      </Page>
    );
  }

  const totalPaise = form.values.lines.map(typedLinePaise).reduce(addPaise, 0);
  return (
    <FormPage title={title} state={state} departmentId={nfa?.departmentId ?? null} totalPaise={totalPaise}>
      <FixedNfa nfa={nfa} />
      {nfa && <InactivePayerNotice nfa={nfa} />}
      <LineCards form={form} />
      <MasterEntry
        label={fieldLabels.deliveryLocationId}
        hint={locations.data?.find(({ id }) => id === form.values.deliveryLocationId)?.addressText}
        reading={locations}
        nameOf={({ label }) => label}
        {...form.bind("deliveryLocationId")}
      />
    </FormPage>
  );
}

export function RequestFormScreen({ nfaId = "", ...origin }: Origin & { nfaId?: string }) {
  const title = origin.editId ? "Edit purchase request" : "New purchase request";
  const blank = { path: paths.newRequest(nfaId), values: blankRequest(nfaId) };
  return (
    <FormOpening rules={requestForm} title={title} blank={blank} {...origin}>
      {(start) => <RequestEntries title={title} start={start} />}
    </FormOpening>
  );
}
