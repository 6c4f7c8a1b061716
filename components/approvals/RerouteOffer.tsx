import type { RecordLookups } from "../../domain/lookups/records";
import { counted } from "../../domain/text";
import { failureOf } from "../../lib/commands/failure";
import { useRerouting } from "../../lib/commands/useRerouting";
import { useCount } from "../../lib/reading/hooks";
import { ActionButton } from "../kit/ActionButton";
import { Callout, FailureCallout } from "../kit/Callout";

interface Props {
  waiting: RecordLookups;
  /** Ends "3 records are waiting …". */
  where: string;
  label: string;
}

/** Offers to send waiting records to whoever would get them now. Shows nothing when none wait. */
export function RerouteOffer({ waiting, where, label }: Props) {
  const count = useCount(waiting).data;
  const { mutate, data: result, error, isPending } = useRerouting(waiting);

  if (result) {
    const help =
      result.stayed > 0 ? `${counted(result.stayed, "record")} stayed: there is nobody else to go to.` : undefined;
    return (
      <Callout
        role="alert"
        tone={help ? "waiting" : "good"}
        message={`${counted(result.moved, "record")} rerouted`}
        help={help}
      />
    );
  }
  if (!count) return null;
  return (
    <>
      <Callout message={`${counted(count, "record is", "records are")} waiting ${where}`}>
        <ActionButton small online label={label} busy={isPending} onPress={() => mutate()} />
      </Callout>
      <FailureCallout failure={error && failureOf(error)} />
    </>
  );
}
