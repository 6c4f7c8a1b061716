import { useState } from "react";
import { lengths } from "../../domain/limits";
import type { CostCentre } from "../../domain/model";
import { costCentreFields } from "../../domain/schemas/admin";
import { formatCostCentre, fieldLabels } from "../../domain/words/labels";
import { useWarmUpCallback } from "../../lib/commands/useWarmUp";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useDepartment } from "../../lib/reading/masterData";
import { useDirectorySearch } from "../../lib/search/useSearch";
import { DepartmentField } from "../kit/DepartmentField";
import { SearchField } from "../kit/SearchField";
import { TextField } from "../kit/TextField";
import { AdminList } from "./AdminList";
import { EditorSheet, type EditorProps } from "./EditorSheet";
import { importDefinitions } from "./import/importDefinitions";
import { ItemRow, type ItemRowProps } from "./ItemRow";

function CostCentreEditor({ item, onClose }: EditorProps<CostCentre>) {
  const storedValues = {
    code: item?.code ?? "",
    name: item?.name ?? "",
    departmentId: item?.departmentId ?? null,
    active: item?.active ?? true,
  };
  const form = useEditForm(storedValues, costCentreFields);

  return (
    <EditorSheet
      collection="costCentres"
      item={item}
      buildIntent={() => form.whenValid((fields) => ({ name: "saveCostCentre", fields }))}
      form={form}
      activeField={form.bind("active")}
      onClose={onClose}
    >
      <TextField
        label={fieldLabels.code}
        limit={lengths.name.max}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind("code")}
      />
      <TextField label={fieldLabels.name} limit={lengths.name.max} {...form.bind("name")} />
      <DepartmentField {...form.bind("departmentId")} />
    </EditorSheet>
  );
}

function CostCentreRow({ item, onPress }: ItemRowProps<CostCentre>) {
  const department = useDepartment(item.departmentId).data;
  return <ItemRow item={item} title={formatCostCentre(item)} detail={department?.name ?? ""} onPress={onPress} />;
}

export function CostCentresScreen() {
  const [searchText, setSearchText] = useState("");
  const searchResults = useDirectorySearch("costCentres", searchText);
  const warmUpSearch = useWarmUpCallback("searchDirectory");
  return (
    <AdminList
      collection="costCentres"
      searchResults={searchResults}
      header={
        <SearchField
          label="Search cost centres"
          placeholder="Code or name"
          value={searchText}
          onChange={setSearchText}
          onFocus={warmUpSearch}
        />
      }
      searchHelp="Try the start of a code or a name."
      importPath={importDefinitions.costCentres.path}
      renderRow={(props) => <CostCentreRow {...props} />}
      renderEditor={(props) => <CostCentreEditor {...props} />}
    />
  );
}
