import { router } from "expo-router";
import { getLineName } from "../../domain/words/changes";
import { summarizeNames } from "../../domain/words/items";
import { statusLabels } from "../../domain/words/labels";
import type { OwnDuplicates } from "../../lib/forms/useOwnDuplicates";
import { paths } from "../../lib/paths";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";
import { Txt } from "../kit/Txt";

/** For the form's footer, which is in view when the notices are not. */
export function getDuplicateWarning({ groups }: OwnDuplicates): string | undefined {
  const numbers = summarizeNames(groups.map(({ record }) => record.number));
  return numbers ? `Possibly asked for already, on ${numbers}` : undefined;
}

export function DuplicateNotices({ groups, hasFailed }: OwnDuplicates) {
  if (hasFailed) return <Txt as="detail">Could not check whether you have asked for these already.</Txt>;
  return groups.map(({ record, lines }) => (
    <Callout
      key={record.id}
      icon="copy"
      message="You asked for this recently"
      help={`${summarizeNames(lines.map(getLineName))} ${lines.length === 1 ? "is" : "are"} on ${record.number} (${statusLabels[record.status]}).`}
    >
      <ActionButton small label={`Open ${record.number}`} onPress={() => router.push(paths.record(record))} />
    </Callout>
  ));
}
