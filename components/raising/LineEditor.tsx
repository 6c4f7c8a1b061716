import { MAX_LINES } from "../../domain/limits";
import { findInvalidField, getLineErrors, useLineEditor, type LinesBinding } from "../../lib/forms/useLineEditor";
import { useLinePasting } from "../../lib/forms/useLinePasting";
import { space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { SheetHost } from "../kit/BottomSheet";
import { HStack, RowsCard } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { CollapsedLine } from "./CollapsedLine";
import { ExpandedLine } from "./ExpandedLine";
import { PasteSheet } from "./PasteSheet";

interface Props extends LinesBinding {
  /** What the form calls a line. */
  noun: "Item" | "Line";
  minCount: number;
}

export function LineEditor({ noun, minCount, ...binding }: Props) {
  const { lines } = binding;
  const { actions, collapsedIds, checkedIds, focus, removed } = useLineEditor(binding);
  const pasting = useLinePasting(lines, actions);
  const canAdd = lines.length < MAX_LINES;
  const unfinishedLines = lines.filter((_, index) => findInvalidField(getLineErrors(binding, index)));

  const rows = lines.map((line, index) => {
    const props = { line, name: `${noun} ${index + 1}`, errors: getLineErrors(binding, index), actions };
    if (collapsedIds.includes(line.id)) return <CollapsedLine key={line.id} {...props} />;
    return (
      <ExpandedLine
        key={line.id}
        {...props}
        canDuplicate={canAdd}
        canRemove={lines.length > minCount}
        showsAllErrors={checkedIds.includes(line.id)}
        focus={focus?.lineId === line.id ? focus : undefined}
        nextUnfinishedId={
          unfinishedLines.find((other) => lines.indexOf(other) > index && collapsedIds.includes(other.id))?.id
        }
        onPasteList={pasting.previewPaste}
      />
    );
  });

  if (removed) {
    const undoRow = (
      <HStack key="removed" role="status" spaceBetween style={{ paddingVertical: space.xs }}>
        <Txt as="detail">
          {noun} {removed.index + 1} removed
        </Txt>
        <ActionButton
          small
          icon="rotate-ccw"
          label="Undo"
          onPress={() => actions.spliceLines(removed.index, 0, removed.line)}
        />
      </HStack>
    );
    rows.splice(removed.index, 0, undoRow);
  }

  return (
    <>
      {rows.length > 0 && <RowsCard>{rows}</RowsCard>}
      {canAdd ? (
        <HStack wrap>
          <ActionButton
            fill
            icon="clipboard"
            label="Paste link or list"
            onPress={() => void pasting.pasteClipboard()}
          />
          <ActionButton fill icon="plus" label={`Add ${noun.toLowerCase()}`} onPress={() => actions.addBlank()} />
        </HStack>
      ) : (
        <Txt as="detail" centred>
          This form holds at most {MAX_LINES} {noun.toLowerCase()}s. Raise another for the rest.
        </Txt>
      )}
      {pasting.pendingPaste && (
        <SheetHost>
          <PasteSheet
            list={pasting.pendingPaste.list}
            noun={noun.toLowerCase()}
            capacity={pasting.capacity}
            onConfirm={pasting.confirmPaste}
            onClose={pasting.dismissPaste}
          />
        </SheetHost>
      )}
    </>
  );
}
