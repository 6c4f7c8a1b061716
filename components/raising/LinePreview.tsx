import { getHost } from "../../domain/links";
import { formatRupees, getLineTotalPaise } from "../../domain/money";
import type { PastedLine } from "../../domain/pasting/model";
import { groupDigits } from "../../domain/text";
import { formatLinePrice, getLineName } from "../../domain/words/changes";
import { palette } from "../../lib/tokens";
import { Badge } from "../kit/Badge";
import { HStack, VStack, surfaces } from "../kit/layout";
import { Txt } from "../kit/Txt";

function describeFigures(line: PastedLine): { figures?: string; missing?: string } {
  const { quantity, unitEstimatePaise } = line;
  if (quantity && unitEstimatePaise) return { figures: formatLinePrice(line) };
  if (quantity) return { figures: `Quantity ${groupDigits(quantity)}`, missing: "Needs an estimate" };
  if (unitEstimatePaise) return { figures: `${formatRupees(unitEstimatePaise)} each`, missing: "Needs a quantity" };
  return { missing: "Needs a quantity and an estimate" };
}

/** A line that may be unfinished, in one row. */
export function LinePreview({ line, isInvalid }: { line: PastedLine; isInvalid?: boolean }) {
  const { figures, missing } = describeFigures(line);
  const problem = missing ?? (isInvalid ? "Needs correcting" : undefined);
  return (
    <HStack fill wrap spaceBetween>
      <VStack style={surfaces.besideAmount}>
        <Txt as="strong" numberOfLines={2}>
          {getLineName(line)}
        </Txt>
        <HStack wrap style={{ rowGap: 0 }}>
          {figures && <Txt as="detail">{figures}</Txt>}
          {line.itemUrl && (
            <Txt as="label" color={palette.action}>
              {getHost(line.itemUrl)}
            </Txt>
          )}
          {problem && <Badge label={problem} tone="waiting" />}
        </HStack>
      </VStack>
      {!missing && <Txt as="amount">{formatRupees(getLineTotalPaise(line))}</Txt>}
    </HStack>
  );
}
