import { lengths } from "../../domain/limits";
import type { DeliveryLocation } from "../../domain/model";
import { locationFields } from "../../domain/schemas/admin";
import { fieldLabels } from "../../domain/words/labels";
import { useEditForm } from "../../lib/forms/useEditForm";
import { TextField } from "../kit/TextField";
import { AdminList } from "./AdminList";
import { EditorSheet, type EditorProps } from "./EditorSheet";
import { ItemRow } from "./ItemRow";

function LocationEditor({ item, onClose }: EditorProps<DeliveryLocation>) {
  const storedValues = {
    label: item?.label ?? "",
    addressText: item?.addressText ?? "",
    active: item?.active ?? true,
  };
  const form = useEditForm(storedValues, locationFields);

  return (
    <EditorSheet
      collection="deliveryLocations"
      item={item}
      buildIntent={() => form.whenValid((fields) => ({ name: "saveLocation", fields }))}
      form={form}
      activeField={form.bind("active")}
      onClose={onClose}
    >
      <TextField label={fieldLabels.label} limit={lengths.name.max} {...form.bind("label")} />
      <TextField label={fieldLabels.addressText} multiline limit={lengths.address.max} {...form.bind("addressText")} />
    </EditorSheet>
  );
}

export function LocationsScreen() {
  return (
    <AdminList
      collection="deliveryLocations"
      renderRow={({ item, onPress }) => (
        <ItemRow item={item} title={item.label} detail={item.addressText} onPress={onPress} />
      )}
      renderEditor={(props) => <LocationEditor {...props} />}
    />
  );
}
