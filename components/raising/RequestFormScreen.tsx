import type { Line, Nfa } from "../../domain/model";
import { formatRupees, getTotalPaise } from "../../domain/money";
import { refusals } from "../../domain/refusals";
import { joinWithDots } from "../../domain/text";
import { fieldLabels, statusLabels } from "../../domain/words/labels";
import { canCreateRequest } from "../../domain/workflow";
import type { FormStart } from "../../lib/forms/formStart";
import { requestForm, toTypedRequest, type TypedRequest } from "../../lib/forms/requestForm";
import { parseTypedLine, type TypedLine } from "../../lib/forms/typedLines";
import { useOwnDuplicates } from "../../lib/forms/useOwnDuplicates";
import { usePreselection } from "../../lib/forms/usePreselection";
import { useRecentRequests } from "../../lib/forms/useRecentRecords";
import { useRecordForm } from "../../lib/forms/useRecordForm";
import { useUnrequestedLines } from "../../lib/forms/useUnrequestedLines";
import { paths } from "../../lib/paths";
import { useCostCentre, useDeliveryLocations, useDepartment } from "../../lib/reading/masterData";
import { useRecord } from "../../lib/reading/useRecord";
import { useViewer } from "../../lib/session/viewer";
import { EmptyState, Spinner } from "../kit/EmptyState";
import { Callout } from "../kit/Callout";
import { Icon } from "../kit/Icon";
import { HStack, Card, VStack } from "../kit/layout";
import { MasterDataField } from "../kit/MasterDataField";
import { Page } from "../kit/Page";
import { Txt } from "../kit/Txt";
import { DeclinedLinesNotice } from "./DeclinedLinesNotice";
import { DuplicateNotices, getDuplicateWarning } from "./DuplicateNotices";
import { FormOpening, type Origin } from "./FormOpening";
import { FormPage } from "./FormPage";
import { LineEditor } from "./LineEditor";

function NfaSummaryCard({ nfa }: { nfa?: Nfa }) {
  const amounts =
    nfa &&
    joinWithDots(
      nfa.estimatedTotalPaise > 0 && `Expected ${formatRupees(nfa.estimatedTotalPaise)}`,
      nfa.requestedPaise > 0 && `${formatRupees(nfa.requestedPaise)} requested so far`,
    );
  return (
    <Card>
      <HStack>
        <VStack fill>
          <Txt as="strong">{nfa?.title ?? "Your approved NFA"}</Txt>
          <Txt as="detail">{joinWithDots(nfa?.number, statusLabels[nfa?.status ?? "approved"])}</Txt>
          {amounts ? <Txt as="detail">{amounts}</Txt> : null}
        </VStack>
        <Icon name="lock" size={16} />
      </HStack>
    </Card>
  );
}

/** A request inherits its department and cost centre, so the requester cannot replace an inactive one in this form. */
function InactivePayerNotice({ nfa }: { nfa: Nfa }) {
  const department = useDepartment(nfa.departmentId).data;
  const costCentre = useCostCentre(nfa.costCentreId).data;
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

function RequestForm({ title, start, copyId }: { title: string; start: FormStart<TypedRequest>; copyId?: string }) {
  const viewer = useViewer();
  const nfa = useRecord("nfa", start.values.nfaId).data;
  const { form, ...state } = useRecordForm(requestForm, start, () => (nfa ? `Request: ${nfa.title}` : title));
  const { lines, deliveryLocationId } = form.values;
  const duplicates = useOwnDuplicates(["pr"], state.id, lines);

  const locations = useDeliveryLocations();
  const recentRequests = useRecentRequests()?.filter((request) => request.deliveryLocationId);
  usePreselection({
    options: locations.data,
    preferredId:
      start.pristine.deliveryLocationId ?? (recentRequests && (recentRequests[0]?.deliveryLocationId ?? null)),
    ...state.bindPreselection("deliveryLocationId"),
  });

  const isNfaUnusable = nfa === null || (nfa !== undefined && !canCreateRequest(viewer, nfa));
  // Unsent input stays on screen, so that it can be copied or discarded.
  if (isNfaUnusable && state.saveState === null) {
    return (
      <Page title={title}>
        <EmptyState icon="lock" {...refusals["nfa-not-usable"]} />
      </Page>
    );
  }

  const setLines = (newLines: TypedLine[]) => void form.formik.setFieldValue("lines", newLines);
  return (
    <FormPage
      title={title}
      state={{ ...state, canSend: state.canSend && !isNfaUnusable }}
      departmentId={nfa?.departmentId ?? null}
      totalPaise={getTotalPaise(lines.map(parseTypedLine))}
      warning={getDuplicateWarning(duplicates)}
    >
      {isNfaUnusable && (
        <Callout
          role="alert"
          icon="lock"
          {...refusals["nfa-not-usable"]}
          help="What you typed stays on this phone until you discard it."
        />
      )}
      {nfa !== null && <NfaSummaryCard nfa={nfa} />}
      {nfa && <InactivePayerNotice nfa={nfa} />}
      {copyId && <DeclinedLinesNotice originalId={copyId} lines={lines} onChange={setLines} />}
      <LineEditor
        noun="Line"
        minCount={1}
        lines={lines}
        errors={form.errors}
        focusRequest={form.focusRequest}
        onChange={setLines}
      />
      <DuplicateNotices {...duplicates} />
      <MasterDataField
        label={fieldLabels.deliveryLocationId}
        hint={locations.data?.find(({ id }) => id === deliveryLocationId)?.addressText}
        query={locations}
        getName={({ label }) => label}
        {...form.bind("deliveryLocationId")}
      />
    </FormPage>
  );
}

const NEW_REQUEST_TITLE = "New purchase request";

function RequestFormOpening({ nfaId, lines, ...origin }: Origin & { nfaId: string; lines: Line[] }) {
  const title = origin.editId ? "Edit purchase request" : NEW_REQUEST_TITLE;
  const blank = { path: paths.newRequest(nfaId), values: toTypedRequest({ nfaId, lines, deliveryLocationId: null }) };
  return (
    <FormOpening rules={requestForm} title={title} blank={blank} {...origin}>
      {(start) => <RequestForm title={title} start={start} copyId={origin.copyId} />}
    </FormOpening>
  );
}

function NewRequestScreen({ nfaId }: { nfaId: string }) {
  const lines = useUnrequestedLines(nfaId);
  if (lines) return <RequestFormOpening nfaId={nfaId} lines={lines} />;
  return (
    <Page title={NEW_REQUEST_TITLE}>
      <Spinner />
    </Page>
  );
}

export function RequestFormScreen({ nfaId = "", ...origin }: Origin & { nfaId?: string }) {
  if (origin.editId ?? origin.copyId) return <RequestFormOpening nfaId={nfaId} lines={[]} {...origin} />;
  return <NewRequestScreen key={nfaId} nfaId={nfaId} />;
}
