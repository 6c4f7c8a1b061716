import { useState } from "react";
import { isDepartmentHead, isAuditor } from "../../domain/access";
import type { Day } from "../../domain/model";
import { getPresetPeriods } from "../../domain/reports/periods";
import type { ValidatedForm } from "../../lib/forms/useValidatedForm";
import { useViewer } from "../../lib/session/viewer";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { DateField } from "../kit/DateField";
import { DepartmentField } from "../kit/DepartmentField";

export interface FilterValues {
  from: Day | null;
  to: Day | null;
  departmentId: string | null;
}

export function ReportFilterForm({ form, today }: { form: ValidatedForm<FilterValues>; today: Day }) {
  const viewer = useViewer();
  const [isCustomRange, setIsCustomRange] = useState(false);
  const { values } = form;
  const canReadAllDepartments = isAuditor(viewer);

  function selectPreset(from: Day, to: Day) {
    setIsCustomRange(false);
    void form.formik.setValues({ ...values, from, to });
  }

  return (
    <>
      <ChipGroup label="Date range">
        {getPresetPeriods(today).map(({ label, from, to }) => (
          <ChoiceChip
            key={label}
            label={label}
            selected={!isCustomRange && values.from === from && values.to === to}
            onPress={() => selectPreset(from, to)}
          />
        ))}
        <ChoiceChip label="Other dates" selected={isCustomRange} onPress={() => setIsCustomRange(true)} />
      </ChipGroup>
      {isCustomRange && (
        <>
          <DateField label="From" {...form.bind("from")} error={form.errors.from} />
          <DateField label="To" earliest={values.from} {...form.bind("to")} error={form.errors.to} />
        </>
      )}
      <DepartmentField
        none={canReadAllDepartments ? "All departments" : "All my departments"}
        filter={({ id }) => canReadAllDepartments || isDepartmentHead(viewer, id)}
        {...form.bind("departmentId")}
      />
    </>
  );
}
