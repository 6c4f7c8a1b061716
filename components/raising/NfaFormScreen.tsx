import { lengths } from "../../domain/limits";
import { KINDS } from "../../domain/model";
import { getTotalPaise } from "../../domain/money";
import { trimText } from "../../domain/text";
import { formatCostCentre, fieldLabels } from "../../domain/words/labels";
import type { FormStart } from "../../lib/forms/formStart";
import { createBlankNfa, nfaForm, setNfaLines, type TypedNfa } from "../../lib/forms/nfaForm";
import { parseTypedLine } from "../../lib/forms/typedLines";
import { useOwnDuplicates } from "../../lib/forms/useOwnDuplicates";
import { usePreselection } from "../../lib/forms/usePreselection";
import { useRecentNfas } from "../../lib/forms/useRecentRecords";
import { useRecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useCostCentres, useDeliveryLocations, useDepartments } from "../../lib/reading/masterData";
import { useViewer } from "../../lib/session/viewer";
import { DepartmentField } from "../kit/DepartmentField";
import { Fact } from "../kit/Fact";
import { Caption } from "../kit/layout";
import { MasterDataField } from "../kit/MasterDataField";
import { TextField } from "../kit/TextField";
import { BudgetRefField } from "./BudgetRefField";
import { DuplicateNotices, getDuplicateWarning } from "./DuplicateNotices";
import { FormOpening, type Origin } from "./FormOpening";
import { FormPage } from "./FormPage";
import { LineEditor } from "./LineEditor";

function NfaForm({ title, start }: { title: string; start: FormStart<TypedNfa> }) {
  const { form, ...state } = useRecordForm(nfaForm, start, (values) => trimText(values.title) || "New NFA");
  const { values, bind } = form;
  const { departmentId, lines } = values;
  const hasItems = lines.length > 0;
  const duplicates = useOwnDuplicates(KINDS, state.id, lines);

  const departments = useDepartments();
  const costCentres = useCostCentres(departmentId);
  const locations = useDeliveryLocations().data?.filter(({ active }) => active);
  const recentNfas = useRecentNfas()?.filter((nfa) => nfa.departmentId === departmentId && nfa.costCentreId);

  usePreselection({
    options: departments.data,
    preferredId: start.pristine.departmentId,
    ...state.bindPreselection("departmentId"),
  });
  usePreselection({
    options: departmentId ? costCentres.data : [],
    preferredId: start.pristine.costCentreId ?? (recentNfas && (recentNfas[0]?.costCentreId ?? null)),
    ...state.bindPreselection("costCentreId"),
  });

  const bindText = (field: keyof TypedNfa & keyof typeof lengths) => ({
    label: fieldLabels[field],
    limit: lengths[field].max,
    ...bind(field),
  });

  function changeDepartment(selectedId: string | null) {
    if (selectedId !== departmentId)
      void form.formik.setValues({ ...values, departmentId: selectedId, costCentreId: null });
  }

  return (
    <FormPage
      title={title}
      state={state}
      departmentId={departmentId}
      totalPaise={hasItems ? getTotalPaise(lines.map(parseTypedLine)) : undefined}
      totalPrefix="About"
      warning={getDuplicateWarning(duplicates)}
    >
      <TextField maxLines={4} placeholder="Type one, or add an item first" {...bindText("title")} />
      <Caption>Items (optional)</Caption>
      <LineEditor
        noun="Item"
        minCount={0}
        lines={lines}
        errors={form.errors}
        focusRequest={form.focusRequest}
        onChange={(newLines) => void form.formik.setValues(setNfaLines(values, newLines))}
      />
      <DuplicateNotices {...duplicates} />
      <TextField multiline placeholder="Why does the business need this?" {...bindText("justification")} />
      <TextField
        {...bindText("requirementDetails")}
        {...(hasItems
          ? { maxLines: 40, placeholder: "Optional, since you listed the items" }
          : { multiline: true, placeholder: "What is needed, how many, and by when?" })}
      />
      <BudgetRefField {...bind("budgetRef")} />
      <DepartmentField {...bind("departmentId")} onChange={changeDepartment} />
      <MasterDataField
        label={fieldLabels.costCentreId}
        query={costCentres}
        getName={formatCostCentre}
        disabled={!departmentId}
        placeholder={departmentId ? undefined : "Choose a department first"}
        {...bind("costCentreId")}
      />
      {locations && (
        <Fact
          label="Once approved, requests can be delivered to"
          value={locations.map(({ label }) => label).join(", ") || "No location is set up yet"}
        />
      )}
    </FormPage>
  );
}

export function NfaFormScreen(origin: Origin) {
  const title = origin.editId ? "Edit NFA" : "New NFA";
  const blank = { path: paths.newNfa(), values: createBlankNfa(useViewer().departmentId) };
  return (
    <FormOpening rules={nfaForm} title={title} blank={blank} {...origin}>
      {(start) => <NfaForm title={title} start={start} />}
    </FormOpening>
  );
}
