import { router } from "expo-router";
import { getAllItemsLookup, type AdministeredCollection } from "../../domain/lookups/administered";
import { useCount } from "../../lib/reading/hooks";
import { AttentionList } from "../admin/AttentionList";
import { adminCollections } from "../admin/collections";
import { SetupChecklist } from "../admin/SetupChecklist";
import { Caption, HStack } from "../kit/layout";
import { CountTile } from "./CountCards";

const MAX_ATTENTION_ROWS = 4;

function CollectionTile({ collection }: { collection: AdministeredCollection }) {
  const { title, icon, path } = adminCollections[collection];
  const count = useCount([getAllItemsLookup(collection)]);
  return <CountTile title={title} icon={icon} count={count} onPress={() => router.navigate(path)} />;
}

export function AdminCards() {
  return (
    <>
      <SetupChecklist />
      <Caption>Needs attention</Caption>
      <AttentionList maxRowCount={MAX_ATTENTION_ROWS} />
      <Caption>The company</Caption>
      <HStack wrap align="stretch">
        <CollectionTile collection="users" />
        <CollectionTile collection="departments" />
        <CollectionTile collection="costCentres" />
      </HStack>
    </>
  );
}
