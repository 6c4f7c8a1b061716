import { getAllItemsLookup } from "../../domain/lookups/administered";
import type { Nfa } from "../../domain/model";
import { addPaise } from "../../domain/money";
import { refusals } from "../../domain/refusals";
import { joinWithDots } from "../../domain/text";
import { fieldLabels, statusLabels } from "../../domain/words/labels";
import { canCreateRequest } from "../../domain/workflow";
import type { FormStart } from "../../lib/forms/formStart";
import { blankRequest, requestForm, typedLinePaise, type TypedRequest } from "../../lib/forms/requestForm";
import { useRecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useAll, useOne } from "../../lib/reading/hooks";
import { useRecord } from "../../lib/reading/useRecord";
import { useViewer } from "../../lib/session/viewer";
import { EmptyState } from "../kit/EmptyState";
import { Callout } from "../kit/Callout";
import { Icon } from "../kit/Icon";
import { HStack, Card, VStack } from "../kit/layout";
import { MasterDataField } from "../kit/MasterDataField";
import { Page } from "../kit/Page";
import { Txt } from "../kit/Txt";
import { FormOpening, type Origin } from "./FormOpening";
import { FormPage } from "./FormPage";
import { LineCards } from "./LineCards";

function FixedNfa({ nfa }: { nfa?: Nfa }) {
  return (
    <Card>
      <HStack>
        <VStack fill>
          <Txt as="strong">{nfa?.title ?? "Your approved NFA"}</Txt>
          <Txt as="detail">{joinWithDots(nfa?.number, statusLabels.approved)}</Txt>
        </VStack>
        <Icon name="lock" size={16} />
      </HStack>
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
      icon="alert-circle"
      message={`${department.active ? nfa.costCentreName : nfa.departmentName} is no longer in use`}
      help="This request cannot be submitted. Raise the NFA again, or ask your administrator."
    />
  );
}

function RequestEntries({ title, start }: { title: string; start: FormStart<TypedRequest> }) {
  const viewer = useViewer();
  const nfa = useRecord("nfa", start.values.nfaId).data;
  const locations = useAll(getAllItemsLookup("deliveryLocations"));
  const { form, ...state } = useRecordForm(requestForm, start, () => (nfa ? `Request: ${nfa.title}` : title));

  if (nfa === null || (nfa && !canCreateRequest(viewer, nfa))) {
    return (
      <Page title={title}>
        <EmptyState icon="lock" {...refusals["nfa-not-usable"]} />
      </Page>
    );
  }

  const totalPaise = form.values.lines.map(typedLinePaise).reduce(addPaise, 0);
  return (
    <FormPage title={title} state={state} departmentId={nfa?.departmentId ?? null} totalPaise={totalPaise}>
      <FixedNfa nfa={nfa} />
      {nfa && <InactivePayerNotice nfa={nfa} />}
      <LineCards form={form} />
      <MasterDataField
        label={fieldLabels.deliveryLocationId}
        hint={locations.data?.find(({ id }) => id === form.values.deliveryLocationId)?.addressText}
        query={locations}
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
