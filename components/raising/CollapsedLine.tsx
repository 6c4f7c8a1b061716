import equal from "fast-deep-equal";
import { memo } from "react";
import { parseTypedLine, type TypedLine } from "../../lib/forms/typedLines";
import { findInvalidField, type LineActions, type LineErrors } from "../../lib/forms/useLineEditor";
import { Icon } from "../kit/Icon";
import { HStack, VStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { LinePreview } from "./LinePreview";

export interface LineProps {
  line: TypedLine;
  /** "Line 3" */
  name: string;
  errors: LineErrors;
  actions: LineActions;
}

export const CollapsedLine = memo(function CollapsedLine({ line, name, errors, actions }: LineProps) {
  return (
    <VStack role="group" aria-label={name}>
      <Tappable aria-expanded={false} onPress={() => actions.expand(line.id)} style={{ paddingVertical: 6 }}>
        <HStack>
          <LinePreview line={parseTypedLine(line)} isInvalid={findInvalidField(errors) !== undefined} />
          <Icon name="chevron-down" />
        </HStack>
      </Tappable>
    </VStack>
  );
}, equal);
