import * as z from "zod";
import type { ListFilters } from "../../domain/lookups/records";
import { STATUSES, type Kind } from "../../domain/model";
import { day, dayRangeCheck, id } from "../../domain/schemas/text";
import { statusLabels } from "../../domain/words/labels";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { ActionButton } from "../kit/ActionButton";
import { BottomSheet } from "../kit/BottomSheet";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { DateField } from "../kit/DateField";
import { DepartmentField } from "../kit/DepartmentField";
import { FieldFrame } from "../kit/FieldFrame";

const ifSet = <T extends z.ZodType>(schema: T) => schema.nullable().transform((value) => value ?? undefined);

const narrowing = z.object({ departmentId: ifSet(id()), from: ifSet(day()), to: ifSet(day()) }).check(dayRangeCheck);

interface Props {
  kind: Kind;
  filters: ListFilters;
  onApply: (filters: ListFilters) => void;
  onClose: () => void;
}

export function ListFiltersSheet({ kind, filters, onApply, onClose }: Props) {
  const { status, departmentId = null, from = null, to = null, mine } = filters;
  const form = useValidatedForm({ status, departmentId, from, to }, narrowing);
  const selected = form.bind("status");

  const apply = () =>
    form.whenValid((narrowed) => {
      onApply({ ...narrowed, status: selected.value, mine });
      onClose();
    });

  return (
    <BottomSheet
      title="Filter the list"
      onClose={onClose}
      footer={<ActionButton variant="primary" label="Apply filters" onPress={apply} />}
    >
      <FieldFrame label="Status">
        <ChipGroup label="Status">
          {[undefined, ...STATUSES[kind]].map((each) => (
            <ChoiceChip
              key={each ?? "any"}
              label={each ? statusLabels[each] : "Any"}
              selected={each === selected.value}
              onPress={() => selected.onChange(each)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <DepartmentField none="All departments" filter={() => true} {...form.bind("departmentId")} />
      <DateField label="Created from" {...form.bind("from")} />
      <DateField label="Created to" earliest={form.values.from} {...form.bind("to")} />
    </BottomSheet>
  );
}
