import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { getAllItemsLookup, type AdministeredCollection } from "../../domain/lookups/administered";
import type { Documents } from "../../domain/stored";
import { administeredLabels } from "../../domain/words/labels";
import { useList, type ListQueryResult } from "../../lib/reading/hooks";
import { space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { SheetHost } from "../kit/BottomSheet";
import { EmptyState } from "../kit/EmptyState";
import { HStack, VStack } from "../kit/layout";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { adminCollections } from "./collections";
import type { EditorProps } from "./EditorSheet";
import type { ItemRowProps } from "./ItemRow";

interface Props<C extends AdministeredCollection> {
  collection: C;
  /** Replaces the full list while a search is active. */
  searchResults?: ListQueryResult<Documents[C]> | null;
  /** Shown when `searchResults` is empty. */
  searchHelp?: string;
  /** The route of the screen that imports this collection. */
  importPath?: string;
  header?: ReactNode;
  renderRow: (props: ItemRowProps<Documents[C]>) => ReactElement;
  renderEditor: (props: EditorProps<Documents[C]>) => ReactNode;
  /** By default a row opens the editor. */
  onPressItem?: (item: Documents[C]) => void;
}

export function AdminList<C extends AdministeredCollection>(props: Props<C>) {
  const { collection, searchResults, searchHelp, importPath, header, renderRow, renderEditor } = props;
  const { title, description, icon } = adminCollections[collection];
  const allItems = useList([getAllItemsLookup(collection)]);
  const list = searchResults ?? allItems;
  const [editor, setEditor] = useState<{ item: Documents[C] | null } | null>(null);

  const openEditor = (item: Documents[C] | null) => setEditor({ item });
  const openItem = props.onPressItem ?? openEditor;
  // After a version conflict the editor needs the refetched item, not the one that it was opened with.
  const refetchedItem = list.data?.find(({ id }) => id === editor?.item?.id);

  const footer = (
    <HStack wrap>
      {importPath && <ActionButton fill icon="upload" label="Import" onPress={() => router.navigate(importPath)} />}
      <ActionButton
        online
        fill
        variant="primary"
        icon="plus"
        label={`Add ${administeredLabels[collection].toLowerCase()}`}
        onPress={() => openEditor(null)}
      />
    </HStack>
  );

  return (
    <Page title={title} footer={footer}>
      <PagedList
        list={list}
        what={`the ${title.toLowerCase()}`}
        header={
          header && (
            <VStack gap="s" style={{ marginBottom: space.s }}>
              {header}
            </VStack>
          )
        }
        row={(item) => renderRow({ item, onPress: () => openItem(item) })}
        empty={
          searchResults ? (
            <EmptyState icon="search" message="Nothing matches" help={searchHelp} />
          ) : (
            <EmptyState icon={icon} message="Nothing here yet" help={`${description}.`} />
          )
        }
      />
      {editor && (
        <SheetHost>{renderEditor({ item: refetchedItem ?? editor.item, onClose: () => setEditor(null) })}</SheetHost>
      )}
    </Page>
  );
}
