import * as z from "zod";
import type { ListFilters } from "../../domain/lookups/records";
import { STATUSES, type Kind } from "../../domain/model";
import { day, dayRangeCheck, id } from "../../domain/schemas/text";
import { statusLabels } from "../../domain/words/labels";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useViewer } from "../../lib/session/viewer";
import { ActionButton } from "../kit/ActionButton";
import { BottomSheet } from "../kit/BottomSheet";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { DateField } from "../kit/DateField";
import { DepartmentField } from "../kit/DepartmentField";
import { FieldFrame } from "../kit/FieldFrame";

const UNSUBMITTED_HINT = "“Any” leaves out what other people never submitted. Choose Draft or Cancelled to see those.";

const mapNullToUndefined = <T extends z.ZodType>(schema: T) =>
  schema.nullable().transform((value) => value ?? undefined);

const filtersSchema = z
  .object({ departmentId: mapNullToUndefined(id()), from: mapNullToUndefined(day()), to: mapNullToUndefined(day()) })
  .check(dayRangeCheck);

interface Props {
  kind: Kind;
  filters: ListFilters;
  onApply: (filters: ListFilters) => void;
  onClose: () => void;
}

export function ListFiltersSheet({ kind, filters, onApply, onClose }: Props) {
  const { status, departmentId = null, from = null, to = null, mine } = filters;
  const form = useValidatedForm({ status, departmentId, from, to }, filtersSchema);
  const includesOthers = useViewer().roles.some((role) => role !== "requester") && !mine;
  const statusField = form.bind("status");

  const applyFilters = () =>
    form.whenValid((validFilters) => {
      onApply({ ...validFilters, status: statusField.value, mine });
      onClose();
    });

  return (
    <BottomSheet
      title="Filter the list"
      onClose={onClose}
      footer={<ActionButton variant="primary" label="Apply filters" onPress={applyFilters} />}
    >
      <FieldFrame label="Status" hint={includesOthers ? UNSUBMITTED_HINT : undefined}>
        <ChipGroup label="Status">
          {[undefined, ...STATUSES[kind]].map((option) => (
            <ChoiceChip
              key={option ?? "any"}
              label={option ? statusLabels[option] : "Any"}
              selected={option === statusField.value}
              onPress={() => statusField.onChange(option)}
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
