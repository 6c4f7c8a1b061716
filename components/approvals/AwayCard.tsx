import { useState } from "react";
import * as z from "zod";
import { getDay, formatDay } from "../../domain/days";
import { getPendingElsewhereLookups } from "../../domain/lookups/holders";
import { getApproverPendingLookups } from "../../domain/lookups/records";
import type { AnyRecord, Day, User } from "../../domain/model";
import { getAwayEndDay } from "../../domain/routing";
import { day } from "../../domain/schemas/text";
import { formatCount } from "../../domain/text";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useApprovalRoute } from "../../lib/reading/useApprovalRoute";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { ActionButton } from "../kit/ActionButton";
import { SheetHost } from "../kit/BottomSheet";
import { Callout } from "../kit/Callout";
import { CommandButton } from "../kit/CommandButton";
import { CommandSheet } from "../kit/CommandSheet";
import { DateField } from "../kit/DateField";
import { HStack, Card, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { RerouteOffer } from "./RerouteOffer";

/** What happens to new submissions while `hod` is away. The backup is named if they head one department. */
function useAwayExplanation(hod: User): string {
  const [departmentId = null, ...otherDepartmentIds] = hod.headedDepartmentIds;
  // The backup is whoever would decide the HOD's own record.
  const route = useApprovalRoute(otherDepartmentIds.length === 0 ? departmentId : null, hod.id).data;
  if (route === null) return "There is no backup approver, so submissions wait.";
  return `Submissions go to ${route?.approver.name ?? "the head of the parent department"}, or wait if they are away too.`;
}

const lastDay = z.object({ until: day("Choose the last day away") });

function AwaySheet({ hod, today, onClose }: { hod: User; today: Day; onClose: () => void }) {
  const form = useValidatedForm({ until: getAwayEndDay(hod, today) }, lastDay);
  const explanation = useAwayExplanation(hod);
  return (
    <CommandSheet
      title="Set time away"
      target={hod}
      name="set_away"
      callable="setAway"
      form={form}
      dirty={false}
      intent={() => form.whenValid((fields) => ({ name: "setAway", ...fields }))}
      confirm="Save"
      success="Time away saved"
      onClose={onClose}
    >
      <Txt as="detail">{explanation}</Txt>
      <DateField label="Last day away" earliest={today} {...form.bind("until")} />
    </CommandSheet>
  );
}

/** An HOD's time away, as they or an admin set it. */
export function AwayCard({ hod }: { hod: User }) {
  const isViewer = useViewer().id === hod.id;
  const today = getDay(useNow());
  const until = getAwayEndDay(hod, today);
  const explanation = useAwayExplanation(hod);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const renderRemaining = (records: AnyRecord[]) => (
    <Callout
      message={`${formatCount(records.length, "record stays", "records stay")} with ${isViewer ? "you" : hod.displayName}`}
      help={
        isViewer
          ? "No backup is present. You can still decide while away, or ask your administrator to name a backup."
          : "No backup is present. Put the department under one whose head is here, or name another head."
      }
    />
  );

  return (
    <Card gap="m">
      <VStack>
        <Txt as="strong">{until ? `Away through ${formatDay(until)}` : "Time away"}</Txt>
        <Txt as="detail">{until ? explanation : "Keep approvals moving during leave or travel."}</Txt>
      </VStack>
      {until ? (
        <RerouteOffer lookups={getApproverPendingLookups(hod.id)} renderRemaining={renderRemaining} />
      ) : (
        <RerouteOffer lookups={getPendingElsewhereLookups(hod)} />
      )}
      <HStack wrap>
        <ActionButton
          small
          online
          icon="calendar"
          label={until ? "Change last day" : "Set time away"}
          onPress={() => setIsSheetOpen(true)}
        />
        {until && (
          <CommandButton
            small
            label="End time away"
            target={hod}
            intent={{ name: "setAway", until: null }}
            success="Time away ended"
          />
        )}
      </HStack>
      {isSheetOpen && (
        <SheetHost>
          <AwaySheet hod={hod} today={today} onClose={() => setIsSheetOpen(false)} />
        </SheetHost>
      )}
    </Card>
  );
}
