import type { AnyRecord } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { dotted } from "../../domain/text";
import { StatusBadge } from "../kit/Badge";
import { HeadlineAmount } from "../kit/HeadlineAmount";
import { Across, Down } from "../kit/layout";
import { Txt } from "../kit/Txt";

export function RecordHeading({ record }: { record: AnyRecord }) {
  const status = <StatusBadge status={record.status} />;
  if (record.kind === "nfa") {
    return (
      <Down gap="xs" testID="record-heading">
        <Txt as="heading">{record.title}</Txt>
        <Across align="flex-start">
          <Txt as="detail" fill>
            {dotted(record.requesterName, record.departmentName)}
          </Txt>
          {status}
        </Across>
      </Down>
    );
  }

  return (
    <Down testID="record-heading">
      <Across wrap apart>
        <HeadlineAmount paise={record.estimatedTotalPaise} />
        {status}
      </Across>
      {record.order && (
        <Txt as="detail">Estimated. The amount paid is {formatRupees(record.order.actualAmountPaise)}.</Txt>
      )}
      <Txt as="lead">{record.title}</Txt>
      <Txt as="detail">{dotted(record.requesterName, record.costCentreName, record.deliveryLocationName)}</Txt>
    </Down>
  );
}
