import { lengths } from "../../domain/limits";
import { allOf, costCentresOf } from "../../domain/lookups/administered";
import type { NfaFields } from "../../domain/schemas/records";
import { tidy } from "../../domain/text";
import { costCentreLabel, fieldLabels } from "../../domain/words/labels";
import type { FormStart } from "../../lib/forms/formStart";
import { blankNfa, nfaForm } from "../../lib/forms/nfaForm";
import { useRecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useAll } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { DepartmentEntry } from "../kit/DepartmentEntry";
import { Fact } from "../kit/Fact";
import { Card } from "../kit/layout";
import { MasterEntry } from "../kit/MasterEntry";
import { TextEntry } from "../kit/TextEntry";
import { FormOpening, type Origin } from "./FormOpening";
import { FormPage } from "./FormPage";

function NfaEntries({ title, start }: { title: string; start: FormStart<NfaFields> }) {
  const { form, ...state } = useRecordForm(nfaForm, start, (values) => tidy(values.title) || "New NFA");
  const { values, bind } = form;
  const { departmentId } = values;

  const costCentres = useAll(departmentId ? costCentresOf(departmentId) : null);
  const locations = useAll(allOf("deliveryLocations")).data?.filter(({ active }) => active);

  const text = (field: keyof NfaFields & keyof typeof lengths) => ({
    label: fieldLabels[field],
    limit: lengths[field].max,
    ...bind(field),
  });

  function changeDepartment(chosen: string | null) {
    if (chosen !== departmentId) void form.formik.setValues({ ...values, departmentId: chosen, costCentreId: null });
  }

  return (
    <FormPage title={title} state={state} departmentId={departmentId}>
      <Card gap="m">
        <TextEntry {...text("title")} />
        <TextEntry multiline placeholder="Why does the business need this?" {...text("justification")} />
        <TextEntry multiline placeholder="What is needed, how many, and by when?" {...text("requirementDetails")} />
      </Card>
      <Card gap="m">
        <TextEntry autoCorrect={false} {...text("budgetRef")} />
        <DepartmentEntry {...bind("departmentId")} onChange={changeDepartment} />
        <MasterEntry
          label={fieldLabels.costCentreId}
          reading={costCentres}
          nameOf={costCentreLabel}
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
      </Card>
    </FormPage>
  );
}

export function NfaFormScreen(origin: Origin) {
  const title = origin.editId ? "Edit NFA" : "New NFA";
  const blank = { path: paths.newNfa(), values: blankNfa(useViewer().departmentId) };
  return (
    <FormOpening rules={nfaForm} title={title} blank={blank} {...origin}>
      {(start) => <NfaEntries title={title} start={start} />}
    </FormOpening>
  );
}
