import { getCurrentAmount } from "../../domain/amounts";
import type { AnyRecord } from "../../domain/model";
import { joinWithDots } from "../../domain/text";
import { describeCurrentAmount } from "../../domain/words/amounts";
import { Avatar } from "../kit/Avatar";
import { StatusBadge } from "../kit/Badge";
import { HeadlineAmount } from "../kit/HeadlineAmount";
import { HStack, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";

export function RecordHeading({ record }: { record: AnyRecord }) {
  const amount = getCurrentAmount(record);
  const amountCaption = describeCurrentAmount(record);
  const statusBadge = <StatusBadge status={record.status} />;

  return (
    <VStack gap="xs" testID="record-heading">
      <VStack>
        {amount && (
          <HStack wrap spaceBetween>
            <HeadlineAmount paise={amount.paise} />
            {statusBadge}
          </HStack>
        )}
        {amountCaption !== null && <Txt as="detail">{amountCaption}</Txt>}
        <Txt as={amount ? "lead" : "heading"}>{record.title}</Txt>
      </VStack>
      <HStack>
        <Avatar name={record.requesterName} />
        <Txt as="detail" fill>
          {joinWithDots(record.requesterName, record.kind === "nfa" ? record.departmentName : record.costCentreName)}
        </Txt>
        {!amount && statusBadge}
      </HStack>
    </VStack>
  );
}
