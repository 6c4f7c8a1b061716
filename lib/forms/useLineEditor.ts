import { randomUUID } from "expo-crypto";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import type { UserMessage } from "../../domain/refusals";
import { createBlankLine, LINE_FIELDS, type LineField, type TypedLine } from "./typedLines";
import type { ValidatedForm } from "./useValidatedForm";

export type LineErrors = Partial<Record<LineField, UserMessage>>;

export interface LineFocus {
  lineId: string;
  field: LineField;
  /** Set when a refused submit asks for the focus, which also scrolls to the field. */
  requestCount?: number;
}

export interface LinesBinding extends Pick<ValidatedForm<object>, "errors" | "focusRequest"> {
  lines: TypedLine[];
  onChange: (lines: TypedLine[]) => void;
}

export const getLineErrors = ({ errors }: LinesBinding, index: number): LineErrors =>
  Object.fromEntries(LINE_FIELDS.map((field) => [field, errors[`lines.${index}.${field}`]]));

export const findInvalidField = (errors: LineErrors) => LINE_FIELDS.find((field) => errors[field]);

const getFinishedIds = (binding: LinesBinding) =>
  binding.lines.filter((_, index) => !findInvalidField(getLineErrors(binding, index))).map(({ id }) => id);

/** A form with no more lines than this opens with their fields showing. */
const MAX_INITIALLY_EXPANDED = 2;

function getInitiallyCollapsedIds(binding: LinesBinding): string[] {
  if (binding.lines.length <= MAX_INITIALLY_EXPANDED) return [];
  const finishedIds = getFinishedIds(binding);
  const firstUnfinished = binding.lines.find(({ id }) => !finishedIds.includes(id));
  return binding.lines.filter((line) => line !== firstUnfinished).map(({ id }) => id);
}

/** The editor's state around a form's lines. `actions` never changes, so a keystroke renders only its own line. */
export function useLineEditor(binding: LinesBinding) {
  const [collapsedIds, setCollapsedIds] = useState(() => getInitiallyCollapsedIds(binding));
  /** The lines that a refused submit has checked, which show all of their errors. */
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [focus, setFocus] = useState<LineFocus>();
  const [removed, setRemoved] = useState<{ index: number; line: TypedLine }>();

  const [handledFocusRequest, setHandledFocusRequest] = useState(binding.focusRequest);
  if (binding.focusRequest !== handledFocusRequest) {
    setHandledFocusRequest(binding.focusRequest);
    setCheckedIds(binding.lines.map(({ id }) => id));
    binding.lines.forEach((line, index) => {
      const field = LINE_FIELDS.find((name) => binding.focusRequest?.field === `lines.${index}.${name}`);
      if (!field) return;
      setCollapsedIds(collapsedIds.filter((id) => id !== line.id));
      setFocus({ lineId: line.id, field, requestCount: binding.focusRequest?.count });
    });
  }

  const bindingRef = useRef(binding);
  useLayoutEffect(() => {
    bindingRef.current = binding;
  });

  const actions = useMemo(() => {
    const getIndex = (lineId: string) => bindingRef.current.lines.findIndex(({ id }) => id === lineId);

    function spliceLines(index: number, deleteCount: number, ...addedLines: TypedLine[]) {
      const { lines, onChange } = bindingRef.current;
      onChange([...lines.slice(0, index), ...addedLines, ...lines.slice(index + deleteCount)]);
      setRemoved(undefined);
    }

    function collapse(...lineIds: string[]) {
      setCollapsedIds((ids) => [...new Set([...ids, ...lineIds])]);
      setFocus(undefined);
    }

    const collapseFinished = () => collapse(...getFinishedIds(bindingRef.current));

    /** Also focuses the line's first invalid field. */
    function expand(lineId: string) {
      const field = findInvalidField(getLineErrors(bindingRef.current, getIndex(lineId)));
      setCollapsedIds((ids) => ids.filter((id) => id !== lineId));
      setFocus(field && { lineId, field });
    }

    return {
      spliceLines,
      collapse,
      collapseFinished,
      expand,
      focus: setFocus,
      change(line: TypedLine) {
        const { lines, onChange } = bindingRef.current;
        onChange(lines.map((other) => (other.id === line.id ? line : other)));
      },
      addBlank() {
        const line = createBlankLine();
        collapseFinished();
        spliceLines(bindingRef.current.lines.length, 0, line);
        setFocus({ lineId: line.id, field: "description" });
      },
      duplicate(line: TypedLine) {
        spliceLines(getIndex(line.id) + 1, 0, { ...line, id: randomUUID() });
      },
      remove(line: TypedLine) {
        const index = getIndex(line.id);
        spliceLines(index, 1);
        setRemoved({ index, line });
      },
    };
  }, []);

  // Discarding the form's input can bring the removed line back, and an ID must not occur twice.
  const isStillRemoved = !binding.lines.some(({ id }) => id === removed?.line.id);
  return { actions, collapsedIds, checkedIds, focus, removed: isStillRemoved ? removed : undefined };
}

export type LineActions = ReturnType<typeof useLineEditor>["actions"];
