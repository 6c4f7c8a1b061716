import { randomUUID } from "expo-crypto";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import type { AdministeredCollection } from "../../domain/lookups/administered";
import type { Receipt } from "../../domain/schemas/commands";
import { administeredLabels } from "../../domain/words/labels";
import type { Intent } from "../../lib/commands/intent";
import type { Binding, ValidatedForm } from "../../lib/forms/useValidatedForm";
import { useOne } from "../../lib/reading/hooks";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { CommandSheet } from "../kit/CommandSheet";
import { FieldFrame } from "../kit/FieldFrame";

export interface EditorProps<Item> {
  /** Null to create an item. */
  item: Item | null;
  onClose: () => void;
}

const SAVE_CALLABLES = {
  users: "setUpUser",
  departments: "saveDepartment",
  costCentres: "saveCostCentre",
  deliveryLocations: "saveLocation",
} as const;

interface Props<Values extends object> extends PropsWithChildren, EditorProps<Receipt> {
  collection: AdministeredCollection;
  /** Returns null if the form is invalid. */
  buildIntent: () => Intent | null;
  form: ValidatedForm<Values>;
  activeField: Binding<boolean>;
  /** Shown below the Status field. */
  notice?: ReactNode;
  onSaved?: (receipt: Receipt) => void;
}

/** The sheet that creates or edits a user or a master item. `children` are the item's own fields. */
export function EditorSheet<Values extends object>(props: Props<Values>) {
  const { collection, item, buildIntent, form, activeField, notice, children, ...callbacks } = props;
  const [newId] = useState(randomUUID);
  // A create whose response was lost has stored the item. A corrected retry must then edit it.
  const createdItem = useOne(collection, item ? null : newId).data;
  const typeLabel = administeredLabels[collection];
  const deactivationHint =
    collection === "users"
      ? "This user is signed out at once. Their records stay, and an admin can reactivate them."
      : "Submissions that use it are refused, requests on approved NFAs included. Submitted records carry on.";

  return (
    <CommandSheet
      title={`${item ? "Edit" : "Add"} ${typeLabel.toLowerCase()}`}
      target={item ?? createdItem ?? { id: newId, version: 0 }}
      intent={buildIntent}
      name={collection}
      callable={SAVE_CALLABLES[collection]}
      form={form}
      confirm="Save"
      success={`${typeLabel} saved`}
      onClose={callbacks.onClose}
      onDone={callbacks.onSaved}
    >
      {children}
      {item && (
        <FieldFrame label="Status" hint={activeField.value ? undefined : deactivationHint}>
          <ChipGroup label="Status">
            <ChoiceChip label="Active" selected={activeField.value} onPress={() => activeField.onChange(true)} />
            <ChoiceChip label="Deactivated" selected={!activeField.value} onPress={() => activeField.onChange(false)} />
          </ChipGroup>
        </FieldFrame>
      )}
      {notice}
    </CommandSheet>
  );
}
