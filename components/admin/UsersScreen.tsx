import { router } from "expo-router";
import { useState } from "react";
import type { User } from "../../domain/model";
import { joinWithDots } from "../../domain/text";
import { formatRoles } from "../../domain/words/labels";
import { useWarmUpCallback } from "../../lib/commands/useWarmUp";
import { useDepartment } from "../../lib/reading/masterData";
import { useDirectorySearch } from "../../lib/search/useSearch";
import { SearchField } from "../kit/SearchField";
import { AdminList } from "./AdminList";
import { adminCollections } from "./collections";
import { importDefinitions } from "./import/importDefinitions";
import { ItemRow, type ItemRowProps } from "./ItemRow";
import { UserEditor } from "./UserEditor";

function UserRow({ item, onPress }: ItemRowProps<User>) {
  const department = useDepartment(item.departmentId).data;
  const detail = `${item.email}\n${joinWithDots(department?.name, formatRoles(item.roles))}`;
  return <ItemRow item={item} title={item.displayName} detail={detail} onPress={onPress} />;
}

export function UsersScreen() {
  const [searchText, setSearchText] = useState("");
  const searchResults = useDirectorySearch("users", searchText);
  const warmUpSearch = useWarmUpCallback("searchDirectory");
  return (
    <AdminList
      collection="users"
      searchResults={searchResults}
      header={
        <SearchField
          label="Search users"
          placeholder="Name or e-mail"
          value={searchText}
          onChange={setSearchText}
          onFocus={warmUpSearch}
        />
      }
      searchHelp="Try the start of a name or an e-mail address."
      importPath={importDefinitions.users.path}
      renderRow={(props) => <UserRow {...props} />}
      renderEditor={(props) => <UserEditor {...props} />}
      onPressItem={({ id }) => router.navigate(`${adminCollections.users.path}/${id}`)}
    />
  );
}
