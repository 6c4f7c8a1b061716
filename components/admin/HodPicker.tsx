import { getAllItemsLookup } from "../../domain/lookups/administered";
import { fieldLabels } from "../../domain/words/labels";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { useList } from "../../lib/reading/hooks";
import { useUser } from "../../lib/reading/masterData";
import { useDirectorySearch } from "../../lib/search/useSearch";
import { ActionButton } from "../kit/ActionButton";
import { FieldFrame, fieldStyles } from "../kit/FieldFrame";
import { HStack, VStack } from "../kit/layout";
import { Loaded, LoadMoreButton } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { SearchField } from "../kit/SearchField";
import { Txt } from "../kit/Txt";

const RESULTS_PAGE_SIZE = 4;

function UserResults({ searchText, onSelect }: { searchText: string; onSelect: (userId: string) => void }) {
  const firstUsers = useList([getAllItemsLookup("users")], RESULTS_PAGE_SIZE);
  const results = useDirectorySearch("users", searchText) ?? firstUsers;
  return (
    <VStack>
      <Loaded query={results} what="the users">
        {(users) => {
          const activeUsers = users.filter(({ active }) => active);
          if (activeUsers.length === 0 && !results.hasNextPage) return <Txt as="detail">Nobody matches</Txt>;
          return activeUsers.map(({ id, displayName, email }) => (
            <MenuRow key={id} title={displayName} detail={email} onPress={() => onSelect(id)} />
          ));
        }}
      </Loaded>
      <LoadMoreButton list={results} />
    </VStack>
  );
}

interface Props {
  userIdField: Binding<string | null>;
  /** A field of the form, so that it can refuse a name that was typed but not selected. */
  searchField: Binding<string>;
}

/** Searches on the server, because a dropdown would have to read every user. */
export function HodPicker({ userIdField, searchField }: Props) {
  const user = useUser(userIdField.value).data;

  function selectUser(userId: string) {
    searchField.onChange("");
    userIdField.onChange(userId);
  }

  if (userIdField.value === null) {
    return (
      <>
        <FieldFrame
          label={fieldLabels.hodUserId}
          hint="Until one is chosen, nothing can be submitted in this department."
          error={searchField.error}
          focusRequest={searchField.focusRequest}
        >
          <SearchField
            label="Search users"
            placeholder="Name or e-mail"
            value={searchField.value}
            onChange={searchField.onChange}
          />
        </FieldFrame>
        <UserResults searchText={searchField.value} onSelect={selectUser} />
      </>
    );
  }

  return (
    <FieldFrame label={fieldLabels.hodUserId} hint="They get the HOD role, and decide this department's purchases.">
      <HStack style={[fieldStyles.box, { paddingRight: 0 }]}>
        <Txt fill>{user?.displayName ?? "Loading…"}</Txt>
        <ActionButton
          small
          variant="link"
          label="Change"
          accessibilityLabel="Change the head of department"
          onPress={() => userIdField.onChange(null)}
        />
      </HStack>
    </FieldFrame>
  );
}
