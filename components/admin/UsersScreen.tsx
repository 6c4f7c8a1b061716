import { router } from "expo-router";
import { getUserSearchLookup } from "../../domain/lookups/administered";
import type { User } from "../../domain/model";
import { wordSearch } from "../../domain/search";
import { joinWithDots } from "../../domain/text";
import { formatRoles } from "../../domain/words/labels";
import { useOne } from "../../lib/reading/hooks";
import { useSearch } from "../../lib/useSearch";
import { SearchField } from "../kit/SearchField";
import { AdminList } from "./AdminList";
import { adminCollections } from "./collections";
import { importDefinitions } from "./import/importDefinitions";
import { ItemRow, type ItemRowProps } from "./ItemRow";
import { UserEditor } from "./UserEditor";

function UserRow({ item, onPress }: ItemRowProps<User>) {
  const department = useOne("departments", item.departmentId).data;
  const detail = `${joinWithDots(formatRoles(item.roles), department?.name)}\n${item.email}`;
  return <ItemRow item={item} title={item.displayName} detail={detail} onPress={onPress} />;
}

export function UsersScreen() {
  const { entry, search } = useSearch(wordSearch);
  return (
    <AdminList
      collection="users"
      searchLookup={search && getUserSearchLookup(search)}
      header={<SearchField label="Search users" placeholder="Name or e-mail" {...entry} />}
      searchHelp="Try the start of a name or an e-mail address."
      importPath={importDefinitions.users.path}
      renderRow={(props) => <UserRow {...props} />}
      renderEditor={(props) => <UserEditor {...props} />}
      onPressItem={({ id }) => router.navigate(`${adminCollections.users.path}/${id}`)}
    />
  );
}
