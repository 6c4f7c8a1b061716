import { lengths } from "../../domain/limits";
import { getAllItemsLookup, getCostCentresLookup } from "../../domain/lookups/administered";
import type { NfaFields } from "../../domain/schemas/records";
import { trimText } from "../../domain/text";
import { formatCostCentre, fieldLabels } from "../../domain/words/labels";
import type { FormStart } from "../../lib/forms/formStart";
import { blankNfa, nfaForm } from "../../lib/forms/nfaForm";
import { useRecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useAll } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { DepartmentField } from "../kit/DepartmentField";
import { Fact } from "../kit/Fact";
import { Card } from "../kit/layout";
import { MasterDataField } from "../kit/MasterDataField";
import { TextField } from "../kit/TextField";
import { FormOpening, type Origin } from "./FormOpening";
import { FormPage } from "./FormPage";

function NfaEntries({ title, start }: { title: string; start: FormStart<NfaFields> }) {
  const { form, ...state } = useRecordForm(nfaForm, start, (values) => trimText(values.title) || "New NFA");
  const { values, bind } = form;
  const { departmentId } = values;

  const costCentres = useAll(departmentId ? getCostCentresLookup(departmentId) : null);
  const locations = useAll(getAllItemsLookup("deliveryLocations")).data?.filter(({ active }) => active);

  const text = (field: keyof NfaFields & keyof typeof lengths) => ({
    label: fieldLabels[field],
    limit: lengths[field].max,
    ...bind(field),
  });

  function changeDepartment(selected: string | null) {
    if (selected !== departmentId)
      void form.formik.setValues({ ...values, departmentId: selected, costCentreId: null });
  }

  return (
    <FormPage title={title} state={state} departmentId={departmentId}>
      <Card gap="m">
        <TextField {...text("title")} />
        <TextField multiline placeholder="Why does the business need this?" {...text("justification")} />
        <TextField multiline placeholder="What is needed, how many, and by when?" {...text("requirementDetails")} />
      </Card>
      <Card gap="m">
        <TextField autoCorrect={false} {...text("budgetRef")} />
        <DepartmentField {...bind("departmentId")} onChange={changeDepartment} />
        <MasterDataField
          label={fieldLabels.costCentreId}
          query={costCentres}
          nameOf={formatCostCentre}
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
