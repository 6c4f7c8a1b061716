import type { AnyRecord } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { StatusBadge } from "../kit/Badge";
import { HeadlineAmount } from "../kit/HeadlineAmount";
import { HStack, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";

export function RecordHeading({ record }: { record: AnyRecord }) {
  const status = <StatusBadge status={record.status} />;
  if (record.kind === "nfa") {
    return (
      <VStack gap="xs" testID="record-heading">
        <Txt as="heading">{record.title}</Txt>
        <HStack align="flex-start">
          <Txt as="detail" fill>
            {joinWithDots(record.requesterName, record.departmentName)}
          </Txt>
          {status}
        </HStack>
      </VStack>
    );
  }

  return (
    <VStack testID="record-heading">
      <HStack wrap spaceBetween>
        <HeadlineAmount paise={record.estimatedTotalPaise} />
        {status}
      </HStack>
      {record.order && (
        <Txt as="detail">Estimated. The amount paid is {formatRupees(record.order.actualAmountPaise)}.</Txt>
      )}
      <Txt as="lead">{record.title}</Txt>
      <Txt as="detail">{joinWithDots(record.requesterName, record.costCentreName, record.deliveryLocationName)}</Txt>
    </VStack>
  );
}
