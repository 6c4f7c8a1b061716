import { getStringAsync } from "expo-clipboard";
import { useState } from "react";
import { MAX_LINES } from "../../domain/limits";
import type { PastedLine, PastedList } from "../../domain/pasting/model";
import { parsePastedList } from "../../domain/pasting/pastedList";
import { announce } from "../announce";
import { DEFAULT_QUANTITY, isBlankLine, toTypedLine, type TypedLine } from "./typedLines";
import type { LineActions } from "./useLineEditor";

export interface PendingPaste {
  list: PastedList;
  /** Set if the list was pasted into a line's field. `text` is not in that field yet. */
  target?: { line: TypedLine; field: "description" | "itemUrl"; text: string };
}

/** Turns pasted text into lines: one product at once, and a list after the requester has checked it. */
export function useLinePasting(lines: TypedLine[], actions: LineActions) {
  const [pendingPaste, setPendingPaste] = useState<PendingPaste>();
  const target = pendingPaste?.target;

  // The pasted lines follow this line, or replace it if it is blank.
  const anchorLine = target ? { ...target.line, [target.field]: "" } : lines.at(-1);
  const keptLines = anchorLine && !isBlankLine(anchorLine) ? [anchorLine] : [];
  const anchorIndex = lines.findIndex(({ id }) => id === anchorLine?.id);
  const capacity = MAX_LINES - lines.filter(({ id }) => id !== anchorLine?.id).length - keptLines.length;

  const insertLines = (newLines: TypedLine[]) =>
    actions.spliceLines(Math.max(0, anchorIndex), 1, ...keptLines, ...newLines);

  function addProduct(product: PastedLine) {
    const line = toTypedLine({ ...product, quantity: product.quantity ?? DEFAULT_QUANTITY });
    actions.collapseFinished();
    insertLines([line]);
    if (product.unitEstimatePaise === null) actions.focus({ lineId: line.id, field: "unitEstimatePaise" });
  }

  async function pasteClipboard() {
    // iOS reports a refused permission as an empty clipboard.
    const list = parsePastedList(await getStringAsync().catch(() => ""));
    if (!list) return announce("That is too much to paste. Copy only the items", "error");

    const [firstLine] = list.lines;
    const rowCount = list.lines.length + list.skippedRows.length;
    if (rowCount === 0) announce("Nothing to paste. Copy a link or a list, and allow pasting", "error");
    else if (rowCount === 1 && firstLine) addProduct(firstLine);
    else setPendingPaste({ list });
  }

  function confirmPaste(pastedLines: PastedLine[]) {
    const newLines = pastedLines.map(toTypedLine);
    insertLines(newLines);
    actions.collapse(...newLines.map(({ id }) => id));
    setPendingPaste(undefined);
  }

  /** Text that was pasted into a field is then put there unchanged. */
  function dismissPaste() {
    if (target) actions.change({ ...target.line, [target.field]: target.text });
    setPendingPaste(undefined);
  }

  return { pendingPaste, capacity, previewPaste: setPendingPaste, pasteClipboard, confirmPaste, dismissPaste };
}
