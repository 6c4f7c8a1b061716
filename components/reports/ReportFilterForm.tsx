import { useState } from "react";
import { heads, isAuditor } from "../../domain/access";
import type { Day } from "../../domain/model";
import { getPresetPeriods } from "../../domain/reports/periods";
import type { CheckedForm } from "../../lib/forms/useCheckedForm";
import { useViewer } from "../../lib/session/viewer";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { DayEntry } from "../kit/DayEntry";
import { DepartmentEntry } from "../kit/DepartmentEntry";

export interface FilterValues {
  from: Day | null;
  to: Day | null;
  departmentId: string | null;
}

export function ReportFilterForm({ form, today }: { form: CheckedForm<FilterValues>; today: Day }) {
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
            chosen={!isCustomRange && values.from === from && values.to === to}
            onPress={() => selectPreset(from, to)}
          />
        ))}
        <ChoiceChip label="Other dates" chosen={isCustomRange} onPress={() => setIsCustomRange(true)} />
      </ChipGroup>
      {isCustomRange && (
        <>
          <DayEntry label="From" {...form.bind("from")} error={form.formik.errors.from} />
          <DayEntry label="To" earliest={values.from} {...form.bind("to")} error={form.formik.errors.to} />
        </>
      )}
      <DepartmentEntry
        none={canReadAllDepartments ? "All departments" : "All my departments"}
        filter={({ id }) => canReadAllDepartments || heads(viewer, id)}
        {...form.bind("departmentId")}
      />
    </>
  );
}
