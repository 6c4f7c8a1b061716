import { router } from "expo-router";
import { getUserSearchLookup } from "../../domain/lookups/administered";
import { wordSearch } from "../../domain/search";
import { formatRoles } from "../../domain/words/labels";
import { useSearch } from "../../lib/useSearch";
import { SearchField } from "../kit/SearchField";
import { AdminList } from "./AdminList";
import { adminCollections } from "./collections";
import { ItemRow } from "./ItemRow";
import { UserEditor } from "./UserEditor";

export function UsersScreen() {
  const { entry, search } = useSearch(wordSearch);
  return (
    <AdminList
      collection="users"
      searchLookup={search && getUserSearchLookup(search)}
      header={<SearchField label="Search users" placeholder="Name or e-mail" {...entry} />}
      renderRow={({ item, onPress }) => (
        <ItemRow
          item={item}
          title={item.displayName}
          detail={`${formatRoles(item.roles)}\n${item.email}`}
          onPress={onPress}
        />
      )}
      renderEditor={(props) => <UserEditor {...props} />}
      onPressItem={({ id }) => router.navigate(`${adminCollections.users.path}/${id}`)}
    />
  );
}
